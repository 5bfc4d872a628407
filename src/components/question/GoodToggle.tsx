import type {Answer} from '@running-q/contract';
import {StyleSheet} from 'react-native';
import {useGood} from '../../api/answers';
import {useShowFailure} from '../../contexts/NoticeContext';
import {colors, radii, space} from '../../theme';
import Icon from '../Icon';
import Tag from '../Tag';
import Tappable from '../Tappable';
import Text from '../Text';

/** A switch for the asker, and a plain count for everyone else. */
const GoodToggle = ({answer}: {answer: Answer}) => {
  const setGood = useGood(answer);
  const showFailure = useShowFailure();
  const isGood = answer.goodCount > 0;
  const label = `Good ${answer.goodCount}`;

  if (!answer.can.good) {
    return <Tag icon="thumbs-up" label={label} />;
  }
  return (
    <Tappable
      role="checkbox"
      aria-label="Good"
      aria-checked={isGood}
      onPress={() => setGood(!isGood).catch(showFailure)}
      style={[styles.toggle, isGood && styles.given]}>
      <Icon
        name="thumbs-up"
        size={14}
        color={isGood ? colors.text : colors.primary}
      />
      <Text bold ink={isGood ? 'text' : 'primary'}>
        {label}
      </Text>
    </Tappable>
  );
};

export default GoodToggle;

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radii.button,
    backgroundColor: colors.tintedCard,
  },
  given: {backgroundColor: colors.chosen},
});
