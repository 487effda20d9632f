import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { usePerfumeInk } from '../../../components/bottle/usePerfumeInk';
import type {
  LevelHistory,
  LevelPoint,
} from '../../../domain/bottles/levelHistory';
import type { Perfume } from '../../../domain/records/perfume';
import { useColors } from '../../../theme/useTheme';

export const PLOT_HEIGHT = 124;
export const RULED_LEVELS = [100, 50, 0];

// Keeps the dots whole, and puts the outer rules level with their labels.
const INSET = 8;

interface Props {
  history: LevelHistory;
  perfume: Perfume;
}

/** Readings are dots on a solid line. What is only estimated is dashed. */
export function LevelPlot({ history: { readings, outlook }, perfume }: Props) {
  const colors = useColors();
  const ink = usePerfumeInk(perfume);
  const [width, setWidth] = useState(0);

  const x = (time: number) => INSET + time * Math.max(0, width - 2 * INSET);
  const y = (pct: number) =>
    INSET + (1 - pct / 100) * (PLOT_HEIGHT - 2 * INSET);
  const through = (points: LevelPoint[]) =>
    points.map(({ time, pct }) => `${x(time)},${y(pct)}`).join(' ');
  const floor = readings.map(({ time }) => ({ time, pct: 0 })).reverse();
  const line = { fill: 'none', stroke: ink, strokeWidth: 2 };

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width={width} height={PLOT_HEIGHT}>
        {RULED_LEVELS.map(pct => (
          <Line
            key={pct}
            x1={x(0)}
            x2={width}
            y1={y(pct)}
            y2={y(pct)}
            stroke={colors.line}
          />
        ))}
        <Polygon
          points={through([...readings, ...floor])}
          fill={ink}
          fillOpacity={0.13}
        />
        <Polyline points={through(readings)} {...line} />
        <Polyline points={through(outlook)} strokeDasharray="4 5" {...line} />
        {readings.map(({ time, pct }, index) => (
          <Circle
            key={index}
            cx={x(time)}
            cy={y(pct)}
            r={5}
            fill={ink}
            stroke={colors.surface}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </View>
  );
}
