import type { Names } from '../records/names';
import type { Perfume } from '../records/perfume';
import type { Look } from '../share/look';
import {
  hasNotes,
  notesBlock,
  perfumeHeading,
  tagsBlock,
} from '../share/perfumeParts';
import { HOUSE_BOTTLE, present, type Poster } from '../share/poster';
import { givesAway } from './givesAway';

export type VideoKind = 'introduce' | 'quiz';

export const VIDEO_KIND_NAMES: Names<VideoKind> = {
  introduce: 'Introduce',
  quiz: 'Quiz',
};

export const MOST_PERFUMES = 5;
export const FRAMES_PER_SECOND = 30;
export const VIDEO_LOOK: Look = { theme: 'dark', ratio: 'story' };

const SCENE_MS = 3000;
const REVEAL_MS = 2000;

export interface Scene {
  poster: Poster;
  durationMs: number;
}

export type Timeline = readonly Scene[];

/** `place` is " · 2 of 3", or nothing for a perfume on its own. */
type Script = (perfume: Perfume, place: string) => Scene[];

const introduce: Script = (perfume, place) => {
  const cover = {
    ...perfumeHeading(perfume),
    kicker: `Introducing${place}`,
    blocks: [],
  };
  const blocks = present(
    hasNotes(perfume) && notesBlock(perfume),
    tagsBlock(perfume),
  );
  return present<Poster>(cover, blocks.length > 0 && { ...cover, blocks }).map(
    poster => ({
      poster,
      durationMs: SCENE_MS,
    }),
  );
};

const quiz: Script = (perfume, place) => [
  {
    poster: {
      kicker: `Quiz${place}`,
      title: 'Guess the perfume',
      emblem: HOUSE_BOTTLE,
      blocks: [
        notesBlock(perfume, note =>
          givesAway(note, perfume) ? '(secret)' : note,
        ),
      ],
    },
    durationMs: SCENE_MS,
  },
  {
    poster: { ...perfumeHeading(perfume), kicker: 'The answer', blocks: [] },
    durationMs: REVEAL_MS,
  },
];

const SCRIPTS: Record<VideoKind, Script> = { introduce, quiz };

export const suits = (kind: VideoKind, perfume: Perfume): boolean =>
  kind === 'introduce' || hasNotes(perfume);

/** What both the preview and the export play. Five perfumes take 30 s at most. */
export const timelineOf = (
  kind: VideoKind,
  perfumes: readonly Perfume[],
): Timeline =>
  perfumes
    .filter(perfume => suits(kind, perfume))
    .slice(0, MOST_PERFUMES)
    .flatMap((perfume, index, { length }) =>
      SCRIPTS[kind](perfume, length > 1 ? ` · ${index + 1} of ${length}` : ''),
    );

export const secondsOf = (timeline: Timeline): number =>
  timeline.reduce((total, scene) => total + scene.durationMs, 0) / 1000;
