import type {ReactNode} from 'react';
import Text from './Text';

const Heading = ({children}: {children: ReactNode}) => (
  <Text role="heading" size="heading" bold>
    {children}
  </Text>
);

export default Heading;
