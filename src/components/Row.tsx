import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../theme';

type Props = ViewProps & {
  gap?: keyof typeof space;
  wrap?: boolean;
  spread?: boolean;
};

const Row = ({gap = 'sm', wrap, spread, style, ...props}: Props) => (
  <View
    {...props}
    style={[
      styles.row,
      {gap: space[gap]},
      wrap && styles.wrap,
      spread && styles.spread,
      style,
    ]}
  />
);

export default Row;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', maxWidth: '100%'},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
});
