import type {Rank} from '@running-q/contract';
import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../theme';
import Icon from '../Icon';
import Medal from './Medal';

/** An answerer's medal, or a plain runner. */
const Avatar = ({rank, size = 40}: {rank: Rank | null; size?: number}) => (
  <View
    style={[styles.frame, !rank && styles.disc, {width: size, height: size}]}>
    {rank ? (
      <Medal rank={rank} size={size} />
    ) : (
      <Icon name="running" size={size / 2} />
    )}
  </View>
);

export default Avatar;

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center'},
  disc: {borderRadius: radii.round, backgroundColor: colors.track},
});
