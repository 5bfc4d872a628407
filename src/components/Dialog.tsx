import type {ReactNode} from 'react';
import {Modal, ScrollView, StyleSheet, View} from 'react-native';
import {colors, radii, space} from '../theme';
import Text from './Text';

type Props = {title: string; onClose: () => void; children: ReactNode};

/** Open for as long as it is mounted. Android's back button closes it. */
const Dialog = ({title, onClose, children}: Props) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={title}
    onRequestClose={onClose}>
    <View style={styles.backdrop}>
      <View style={styles.card} onAccessibilityEscape={onClose}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          <Text role="heading" size="title" bold centered>
            {title}
          </Text>
          {children}
        </ScrollView>
      </View>
    </View>
  </Modal>
);

export default Dialog;

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  card: {
    width: '86%',
    maxWidth: 400,
    maxHeight: '80%',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  content: {gap: space.md, padding: space.xl, paddingBottom: space.md},
});
