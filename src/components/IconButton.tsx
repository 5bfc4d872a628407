import {StyleSheet} from 'react-native';
import Icon, {type IconName} from './Icon';
import Tappable from './Tappable';

type Props = {icon: IconName; label: string; onPress: () => void};

const IconButton = ({icon, label, onPress}: Props) => (
  <Tappable aria-label={label} onPress={() => onPress()} style={styles.button}>
    <Icon name={icon} size={18} />
  </Tappable>
);

export default IconButton;

const styles = StyleSheet.create({
  button: {alignItems: 'center'},
});
