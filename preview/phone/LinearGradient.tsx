import {View, type ViewProps} from 'react-native';

/** Only the app's one gradient: top left to bottom right. */
const LinearGradient = ({colors, style}: ViewProps & {colors: string[]}) => (
  <View style={style}>
    <div
      className="gradient"
      style={{
        backgroundImage: `linear-gradient(to bottom right, ${colors.join()})`,
      }}
    />
  </View>
);

export default LinearGradient;
