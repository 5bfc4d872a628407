import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import NotLoaded from '../components/NotLoaded';
import Screen from '../components/Screen';

/** Shown until the app knows who, if anyone, is signed in. */
const Starting = (props: ComponentProps<typeof NotLoaded>) => (
  <Screen>
    <View style={styles.middle}>
      <NotLoaded {...props} />
    </View>
  </Screen>
);

export default Starting;

const styles = StyleSheet.create({
  middle: {flex: 1, justifyContent: 'center'},
});
