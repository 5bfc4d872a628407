import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, radii, raised, space} from '../theme';
import Tappable from './Tappable';

type Props = Pick<ViewProps, 'children' | 'style' | 'onLayout'> & {
  tinted?: boolean;
  onPress?: () => void;
};

const Card = ({tinted, onPress, style, ...props}: Props) => {
  const look = [styles.card, tinted && styles.tinted, style];
  return onPress ? (
    <Tappable {...props} onPress={onPress} style={look} />
  ) : (
    <View {...props} style={look} />
  );
};

export default Card;

const styles = StyleSheet.create({
  card: {
    ...raised,
    gap: space.sm,
    padding: space.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  tinted: {backgroundColor: colors.tintedCard},
});
