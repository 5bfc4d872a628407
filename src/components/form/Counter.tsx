import {countCharacters} from '@running-q/contract';
import Text from '../Text';

export type CounterLimits = {
  max: number;
  /** Counted toward first, until it is reached. */
  goal?: number;
};

const Counter = ({text, max, goal = 0}: CounterLimits & {text: string}) => {
  const count = countCharacters(text);
  return (
    <Text
      size="small"
      bold={count > max}
      ink={count > max ? 'error' : 'secondaryText'}>
      {count}/{count < goal ? goal : max}
    </Text>
  );
};

export default Counter;
