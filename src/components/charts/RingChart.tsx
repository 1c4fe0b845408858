import {Path, Skia} from '@shopify/react-native-skia';
import React from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import ChartCanvas from './ChartCanvas';
import {computeArcs} from './geometry';

const BASE_DIAMETER = 132;
const MAX_DIAMETER = 220;
const THICKNESS = 20;

interface RingChartProps {
  segments: {count: number; color: string}[];
  /** Shown in the centre. */
  children: React.ReactNode;
}

const RingChart: React.FC<RingChartProps> = ({segments, children}) => {
  const {fontScale} = useWindowDimensions();
  const diameter = Math.min(BASE_DIAMETER * fontScale, MAX_DIAMETER);
  const oval = {
    x: THICKNESS / 2,
    y: THICKNESS / 2,
    width: diameter - THICKNESS,
    height: diameter - THICKNESS,
  };
  const arcs = computeArcs(segments.map(({count}) => count));

  return (
    <View style={[styles.ring, {height: diameter, width: diameter}]}>
      <ChartCanvas style={StyleSheet.absoluteFill}>
        {() =>
          arcs.map(({startAngle, sweepAngle}, index) => (
            <Path
              key={index}
              path={Skia.PathBuilder.Make()
                .addArc(oval, startAngle, sweepAngle)
                .build()}
              color={segments[index].color}
              style="stroke"
              strokeWidth={THICKNESS}
            />
          ))
        }
      </ChartCanvas>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {alignItems: 'center', alignSelf: 'center', justifyContent: 'center'},
});

export default RingChart;
