import type {TextProps} from 'react-native';
import Text from './Text';

/** Small secondary text. */
const Hint = (props: TextProps & {centered?: boolean}) => (
  <Text size="small" ink="secondaryText" {...props} />
);

export default Hint;
