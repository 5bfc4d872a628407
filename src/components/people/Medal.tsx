import type {Rank} from '@running-q/contract';
import {View} from 'react-native';
import Svg, {Circle, Path, Text} from 'react-native-svg';
import {colors, fonts, medalColors} from '../../theme';

/** The letter carries the rank, so that colour never has to. */
const Medal = ({rank, size = 28}: {rank: Rank; size?: number}) => (
  <View accessible role="img" aria-label={`Rank ${rank}`}>
    <Svg width={size * 0.8} height={size} viewBox="0 0 40 50">
      <Path d="M5 0h12l8 17H13z" fill={colors.border} />
      <Path d="M35 0H23l-8 17h12z" fill={colors.primary} />
      <Circle cx={20} cy={31} r={18.5} fill={medalColors[rank]} />
      <Circle
        cx={20}
        cy={31}
        r={15.5}
        fill="none"
        stroke={colors.medalRim}
        strokeWidth={1.5}
      />
      <Text
        x={20}
        y={39}
        textAnchor="middle"
        fontFamily={fonts.bold}
        fontSize={23}
        fill={colors.text}>
        {rank}
      </Text>
    </Svg>
  </View>
);

export default Medal;
