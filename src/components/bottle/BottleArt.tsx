import { useId } from 'react';
import { View } from 'react-native';
import Svg, {
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';
import type { BottleKind } from '../../domain/records/bottle';
import type { Perfume } from '../../domain/records/perfume';
import { initialOf } from '../../domain/text/wording';
import { BOTTLE_BOX, bottleShapes } from '../../theme/bottleShapes';
import { collarColor } from '../../theme/illustration';
import { swatchOf } from '../../theme/swatches';
import { TITLE_FONT } from '../../theme/typography';
import { useScheme } from '../../theme/useTheme';
import { usePerfumeInk } from './usePerfumeInk';

interface Props {
  perfume: Perfume;
  kind?: BottleKind;
  /** 0 to 100. */
  level: number;
  height: number;
}

// The last few drops would otherwise be too thin to see.
const THINNEST_LEVEL = 4;

export function BottleArt({ perfume, kind = 'bottle', level, height }: Props) {
  const id = useId();
  const ink = usePerfumeInk(perfume);
  const shine = useScheme() === 'dark' ? 0.25 : 0.7;
  const { deep, soft } = swatchOf(perfume);
  const shape = bottleShapes[kind];

  return (
    <View aria-hidden>
      <Svg
        width={(height * BOTTLE_BOX.width) / BOTTLE_BOX.height}
        height={height}
        viewBox={`0 0 ${BOTTLE_BOX.width} ${BOTTLE_BOX.height}`}
      >
        <Path d={shape.collar} fill={collarColor} />
        <Path d={shape.cap} fill={deep} />
        <Path
          d={shape.glass}
          fill={soft}
          fillOpacity={0.14}
          stroke={ink}
          strokeOpacity={0.6}
          strokeWidth={1.8}
        />
        {level > 0 && (
          <>
            <Defs>
              <LinearGradient id={`${id}liquid`} x1="0" y1="0" x2="0" y2="1.8">
                <Stop offset="0" stopColor={soft} />
                <Stop offset="1" stopColor={deep} />
              </LinearGradient>
              <ClipPath id={`${id}level`}>
                <Rect
                  y={shape.surfaceAt(Math.max(THINNEST_LEVEL, level))}
                  {...BOTTLE_BOX}
                />
              </ClipPath>
            </Defs>
            <G clipPath={`url(#${id}level)`}>
              <Path d={shape.liquid} fill={`url(#${id}liquid)`} />
            </G>
          </>
        )}
        <Path d={shape.shine} fill="white" fillOpacity={shine} />
        {level === 0 && shape.initial && (
          <Text
            x={shape.initial.x}
            y={shape.initial.baseline}
            fontSize={shape.initial.fontSize}
            fontFamily={TITLE_FONT}
            textAnchor="middle"
            fill={ink}
          >
            {initialOf(perfume.name)}
          </Text>
        )}
      </Svg>
    </View>
  );
}
