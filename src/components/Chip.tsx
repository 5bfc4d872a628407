import {StyleSheet} from 'react-native';
import {colors, radii, space} from '../theme';
import Icon from './Icon';
import Row from './Row';
import Tappable from './Tappable';
import Text from './Text';

type Props = {
  label: string;
  role: 'radio' | 'checkbox';
  chosen: boolean;
  onPress: () => void;
};

const Chip = ({label, role, chosen, onPress}: Props) => (
  <Tappable
    role={role}
    aria-label={label}
    aria-checked={chosen}
    onPress={onPress}
    style={styles.target}>
    <Row style={[styles.chip, chosen && styles.chosen]}>
      {chosen && role === 'checkbox' && (
        <Icon name="check" size={12} color={colors.text} />
      )}
      <Text size="small" bold={chosen}>
        {label}
      </Text>
    </Row>
  </Tappable>
);

export default Chip;

const styles = StyleSheet.create({
  target: {maxWidth: '100%'},
  chip: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: {backgroundColor: colors.chosen, borderColor: colors.chosen},
});
