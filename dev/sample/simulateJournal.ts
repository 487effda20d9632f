import type { JournalContents } from '../../src/domain/journal/journal';
import { NOTE_LAYERS, type Perfume } from '../../src/domain/records/perfume';
import type { TagKind } from '../../src/domain/records/tag';
import { uniqueLabels } from '../../src/domain/text/labels';
import type { PerfumePlan } from './plans';
import { HOME_CURRENCY, simulateBottle } from './simulateBottle';
import { SCENES } from './words';
import type { World } from './world';

function simulatePerfume(world: World, { bottles, ...facts }: PerfumePlan) {
  const added = Math.max(
    world.between(10, 200),
    ...bottles.map(bottle => bottle.acquired ?? 0),
  );
  const createdAt = world.stamp(added, '00:00');
  const perfume: Perfume = {
    id: world.id(),
    ...facts,
    createdAt,
    updatedAt: createdAt,
  };
  return {
    perfume,
    lives: bottles.map(plan => simulateBottle(world, perfume, plan)),
  };
}

/** Plays out a collector's plans as the records that they would have kept. */
export function simulateJournal(
  world: World,
  plans: readonly PerfumePlan[],
): JournalContents {
  const stories = plans.map(plan => simulatePerfume(world, plan));
  const perfumes = stories.map(story => story.perfume);
  const lives = stories.flatMap(story => story.lives);

  const tags = (kind: TagKind, labelsOf: (perfume: Perfume) => string[]) =>
    uniqueLabels(perfumes.flatMap(labelsOf)).map(label => ({
      id: world.id(),
      kind,
      label,
    }));

  return {
    perfumes,
    bottles: lives.map(life => life.bottle),
    wears: lives.flatMap(life => life.wears),
    tags: [
      ...tags('note', perfume => NOTE_LAYERS.flatMap(layer => perfume[layer])),
      ...tags('scentType', perfume => perfume.scentTypes),
      ...tags('scene', () => SCENES),
    ],
    settings: {
      defaultCurrency: HOME_CURRENCY,
      theme: 'system',
      hemisphere: 'northern',
    },
  };
}
