import { useEffect, useState } from 'react';
import { PosterPreview } from '../../../components/media/PosterPreview';
import { VIDEO_LOOK, type Timeline } from '../../../domain/video/timeline';

/** Shows each scene for as long as the video will, round and round. */
export function Slideshow({
  timeline,
  paused,
}: {
  timeline: Timeline;
  paused: boolean;
}) {
  const [played, setPlayed] = useState(0);
  const scene = timeline[played % timeline.length];

  useEffect(() => {
    if (scene && !paused) {
      const timer = setTimeout(() => setPlayed(played + 1), scene.durationMs);
      return () => clearTimeout(timer);
    }
  }, [scene, played, paused]);

  return scene && <PosterPreview poster={scene.poster} look={VIDEO_LOOK} />;
}
