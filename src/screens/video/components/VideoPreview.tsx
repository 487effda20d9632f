import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Video from 'react-native-video';
import { PreviewFrame } from '../../../components/media/PreviewFrame';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { counted, dotted } from '../../../domain/text/wording';
import { secondsOf, VIDEO_LOOK } from '../../../domain/video/timeline';
import { useAppSelector } from '../../../state/hooks';
import { selectTimeline } from '../../../state/selectors/video';
import {
  selectExportStatus,
  selectVideoFile,
  selectVideoKind,
} from '../../../state/slices/videoSlice';
import { space } from '../../../theme/spacing';
import { Slideshow } from './Slideshow';

const NEEDS = {
  introduce: 'Add a perfume to introduce.',
  quiz: 'A quiz needs a perfume with notes.',
};

/** The timeline, and the video itself once there is one. */
export function VideoPreview() {
  const timeline = useAppSelector(selectTimeline);
  const kind = useAppSelector(selectVideoKind);
  const file = useAppSelector(selectVideoFile);
  const exporting = useAppSelector(selectExportStatus) === 'running';
  const [paused, setPaused] = useState(useReducedMotion());

  if (timeline.length === 0) {
    return (
      <EmptyState
        icon="movie-open-outline"
        title="Nothing to show"
        message={NEEDS[kind]}
      />
    );
  }
  return (
    <>
      {file ? (
        <PreviewFrame ratio={VIDEO_LOOK.ratio}>
          {/* Muted, and without the audio focus, so the user's music goes on. */}
          <Video
            source={{ uri: file.uri }}
            paused={paused}
            repeat
            muted
            disableFocus
            mixWithOthers="mix"
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        </PreviewFrame>
      ) : (
        <Slideshow
          key={kind}
          timeline={timeline}
          paused={paused || exporting}
        />
      )}
      <Row justify="center" style={styles.transport}>
        <IconButton
          label={paused ? 'Play' : 'Pause'}
          icon={paused ? 'play' : 'pause'}
          disabled={exporting}
          onPress={() => setPaused(!paused)}
        />
        <Text variant="detail" color="muted">
          {dotted(
            counted(timeline.length, 'scene'),
            `${secondsOf(timeline)} seconds`,
          )}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  transport: { marginVertical: -space.md, paddingRight: space.lg },
});
