import {StyleSheet, View} from 'react-native';
import {space} from '../theme';
import Card from './Card';
import Hint from './Hint';
import Icon, {type IconName} from './Icon';
import Text from './Text';

type Stat = {icon: IconName; figure: number; label: string};

const StatBoxes = ({stats}: {stats: [Stat, Stat]}) => (
  <View style={styles.pair}>
    {stats.map(({icon, figure, label}) => (
      <Card key={label} style={styles.box}>
        <Icon name={icon} size={20} />
        <Text size="display" bold>
          {figure.toLocaleString('en')}
        </Text>
        <Hint centered>{label}</Hint>
      </Card>
    ))}
  </View>
);

export default StatBoxes;

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', gap: space.md},
  box: {flex: 1, alignItems: 'center', gap: 2, padding: space.md},
});
