import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {colors, fonts, fontSizes} from '../theme';

export type Ink =
  'text' | 'secondaryText' | 'primary' | 'onPrimary' | 'error' | 'success';

type Props = TextProps & {
  size?: keyof typeof fontSizes;
  ink?: Ink;
  bold?: boolean;
  centered?: boolean;
};

const Text = ({
  size = 'body',
  ink = 'text',
  bold,
  centered,
  style,
  ...props
}: Props) => (
  <NativeText
    {...props}
    style={[
      bold ? styles.bold : styles.regular,
      {
        color: colors[ink],
        fontSize: fontSizes[size],
        lineHeight: Math.round(fontSizes[size] * 1.35),
      },
      centered && styles.centered,
      style,
    ]}
  />
);

export default Text;

const styles = StyleSheet.create({
  regular: {fontFamily: fonts.regular, flexShrink: 1},
  bold: {fontFamily: fonts.bold, flexShrink: 1},
  centered: {textAlign: 'center'},
});
