import { useEffect, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { oncePer } from '../../domain/cache';
import type { Look } from '../../domain/share/look';
import type { Poster } from '../../domain/share/poster';
import { useColors } from '../../theme/useTheme';
import { Text } from '../ui/Text';
import { PreviewFrame } from './PreviewFrame';
import { useDrawPng } from './useDrawPng';

/** Sharp enough for a screen, in about half the time. */
const SCALE = 0.7;

// A video's preview comes round to the same scenes again.
const drawnOf = oncePer((_: Poster) => new WeakMap<Look, string>());

/** The last picture stays until the next is ready. */
export function PosterPreview({
  poster,
  look,
}: {
  poster: Poster;
  look: Look;
}) {
  const draw = useDrawPng();
  const { primary } = useColors();
  const [shown, setShown] = useState<
    { png: string; title: string } | 'failed'
  >();

  useEffect(() => {
    // Drawing holds the thread, so the tap that asked for it shows first.
    const timer = setTimeout(async () => {
      try {
        const png =
          drawnOf(poster).get(look) ?? (await draw(poster, look, SCALE));
        drawnOf(poster).set(look, png);
        setShown({ png, title: poster.title });
      } catch {
        setShown('failed');
      }
    }, 30);
    return () => clearTimeout(timer);
  }, [draw, poster, look]);

  return (
    <PreviewFrame ratio={look.ratio}>
      {shown === undefined ? (
        <ActivityIndicator aria-label="Drawing the preview" color={primary} />
      ) : shown === 'failed' ? (
        <Text role="alert" variant="detail" color="muted" align="center">
          The preview could not be drawn.
        </Text>
      ) : (
        <Image
          accessible
          aria-label={`Preview: ${shown.title}`}
          source={{ uri: `data:image/png;base64,${shown.png}` }}
          resizeMode="cover"
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
    </PreviewFrame>
  );
}
