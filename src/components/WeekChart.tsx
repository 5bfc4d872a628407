import {useState} from 'react';
import {format} from 'date-fns/format';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-chart-kit';
import type {DayPoints} from '../api/points';
import {colors, fonts, fontSizes} from '../theme';

const HEIGHT = 176;
/** chart-kit's bar is this wide at a `barPercentage` of 1, and is centred only when it fills half its column. */
const FULL_BAR = 32;

const WeekChart = ({week}: {week: DayPoints[]}) => {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={`Points by day. ${week.map(({day, amount}) => `${format(day, 'EEEE')} ${amount}`).join(', ')}`}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      style={styles.frame}>
      {width > 0 && (
        <BarChart
          width={width}
          height={HEIGHT}
          data={{
            labels: week.map(({day}) => format(day, 'EEE')),
            datasets: [{data: week.map(({amount}) => amount)}],
          }}
          yAxisLabel=""
          yAxisSuffix=""
          fromZero
          showValuesOnTopOfBars
          withInnerLines={false}
          withHorizontalLabels={false}
          style={styles.chart}
          chartConfig={{
            color: () => colors.primary,
            labelColor: () => colors.secondaryText,
            backgroundGradientFrom: colors.card,
            backgroundGradientTo: colors.card,
            fillShadowGradientFromOpacity: 1,
            fillShadowGradientToOpacity: 0.6,
            barPercentage: width / week.length / 2 / FULL_BAR,
            propsForLabels: {
              fontFamily: fonts.regular,
              fontSize: fontSizes.caption,
            },
            propsForTopLabels: {fontFamily: fonts.bold, dy: -3},
          }}
        />
      )}
    </View>
  );
};

export default WeekChart;

const styles = StyleSheet.create({
  frame: {height: HEIGHT},
  // chart-kit takes paddingRight as the room for the axis on the left.
  chart: {paddingRight: 0},
});
