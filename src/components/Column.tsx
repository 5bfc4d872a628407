import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../theme';

type Props = ViewProps & {
  gap?: keyof typeof space;
  fill?: boolean;
  centered?: boolean;
};

const Column = ({gap, fill, centered, style, ...props}: Props) => (
  <View
    {...props}
    style={[
      gap && {gap: space[gap]},
      fill && styles.fill,
      centered && styles.centered,
      style,
    ]}
  />
);

export default Column;

const styles = StyleSheet.create({
  fill: {flex: 1},
  centered: {alignItems: 'center'},
});
