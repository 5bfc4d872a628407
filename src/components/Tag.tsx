import {StyleSheet} from 'react-native';
import {colors, radii, space} from '../theme';
import Icon, {type IconName} from './Icon';
import Row from './Row';
import Text, {type Ink} from './Text';

export const TONES = {
  info: {ink: 'primary', ground: colors.tintedCard},
  success: {ink: 'success', ground: colors.successTint},
  highlight: {ink: 'text', ground: colors.chosenTint},
  error: {ink: 'error', ground: colors.errorTint},
} satisfies Record<string, {ink: Ink; ground: string}>;

export type Tone = keyof typeof TONES;

type Props = {label: string; tone?: Tone; icon?: IconName};

const Tag = ({label, tone = 'info', icon}: Props) => {
  const {ink, ground} = TONES[tone];
  return (
    <Row gap="xs" style={[styles.tag, {backgroundColor: ground}]}>
      {icon && <Icon name={icon} size={11} color={colors[ink]} />}
      <Text size="caption" bold ink={ink}>
        {label}
      </Text>
    </Row>
  );
};

export default Tag;

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.chip,
  },
});
