import {StyleSheet, View} from 'react-native';
import {colors, radii, space} from '../theme';
import Tappable from './Tappable';
import Text from './Text';

type Props<Value extends string> = {
  labels: Partial<Record<Value, string>>;
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
};

const Segments = <Value extends string>({
  labels,
  value,
  onChange,
}: Props<Value>) => (
  <View role="tablist" style={styles.track}>
    {(Object.keys(labels) as Value[]).map(option => (
      <Tappable
        key={option}
        role="tab"
        aria-selected={option === value}
        onPress={() => onChange(option)}
        style={[styles.segment, option === value && styles.active]}>
        <Text
          size="small"
          bold
          centered
          ink={option === value ? 'onPrimary' : 'text'}>
          {labels[option]}
        </Text>
      </Tappable>
    ))}
  </View>
);

export default Segments;

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.button,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    minWidth: '25%',
    paddingHorizontal: space.sm,
    borderRadius: radii.button,
  },
  active: {backgroundColor: colors.primary},
});
