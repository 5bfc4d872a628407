import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../components/Button';
import NotLoaded from '../components/NotLoaded';
import Screen from '../components/Screen';

type Props = ComponentProps<typeof NotLoaded> & {onGiveUp?: () => void};

/** Shown until the app knows who, if anyone, is signed in. */
const Starting = ({source, onGiveUp}: Props) => (
  <Screen>
    <View style={styles.middle}>
      <NotLoaded source={source} />
      {source.error && onGiveUp && (
        <Button kind="link" label="Sign in again" onPress={onGiveUp} />
      )}
    </View>
  </Screen>
);

export default Starting;

const styles = StyleSheet.create({
  middle: {flex: 1, justifyContent: 'center'},
});
