import {countCharacters, type Range} from '@running-q/contract';
import Text from '../Text';

/** Counts toward the minimum until that is reached, then toward the maximum. */
const Counter = ({text, range: {min, max}}: {text: string; range: Range}) => {
  const count = countCharacters(text);
  const isShort = min > 1 && count < min;
  return (
    <Text
      size="small"
      bold={count > max}
      ink={count > max ? 'error' : 'secondaryText'}>
      {count}/{isShort ? min : max}
    </Text>
  );
};

export default Counter;
