import {CATEGORIES, CATEGORY_LABELS, type Category} from '@running-q/contract';
import {ScrollView, StyleSheet} from 'react-native';
import {space} from '../../theme';
import Chip from '../Chip';

type Props = {value?: Category; onChange: (category?: Category) => void};

const CategoryChips = ({value, onChange}: Props) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label="Filter by category"
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.edgeToEdge}
    contentContainerStyle={styles.chips}>
    <Chip
      role="radio"
      label="All topics"
      chosen={!value}
      onPress={() => onChange(undefined)}
    />
    {CATEGORIES.map(category => (
      <Chip
        key={category}
        role="radio"
        label={CATEGORY_LABELS[category]}
        chosen={category === value}
        onPress={() => onChange(category)}
      />
    ))}
  </ScrollView>
);

export default CategoryChips;

const styles = StyleSheet.create({
  edgeToEdge: {marginHorizontal: -space.lg, marginVertical: -space.xs},
  chips: {gap: space.sm, paddingHorizontal: space.lg},
});
