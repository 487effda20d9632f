import { allIn } from '../../../src/domain/journal/buckets';
import { TOP_LISTS } from '../../../src/domain/stats/topLists';
import { rootReducer } from '../../../src/state/rootReducer';
import { selectPoster } from '../../../src/state/selectors/poster';
import { pricesShown } from '../../../src/state/slices/shareSlice';

const MONDAY = 1;

/** The poster of every subject by name, on 19 May 2026. */
export function postersOf(journal, perfumeId, { prices = false } = {}) {
  const state = rootReducer(
    { journal, today: '2026-05-19' },
    pricesShown(prices),
  );
  const empty = allIn(journal.bottles).find(
    bottle => bottle.perfumeId === perfumeId && bottle.status === 'empty',
  );
  const subjects = {
    perfume: { kind: 'perfume', perfumeId },
    history: { kind: 'history', perfumeId },
    bottle: { kind: 'bottle', bottleId: empty?.id },
    wear: { kind: 'month', month: '2026-05', mode: 'wear' },
    acquisitions: { kind: 'month', month: '2026-05', mode: 'acquisitions' },
    ranking: { kind: 'ranking', period: 'year' },
    seasons: { kind: 'seasons', period: 'year' },
    scenes: { kind: 'scenes', period: 'year' },
    summary: { kind: 'summary' },
    empties: { kind: 'empties' },
    shelf: { kind: 'shelf', year: 2026 },
    ...Object.fromEntries(TOP_LISTS.map(list => [list, { kind: 'top', list }])),
  };
  return Object.fromEntries(
    Object.entries(subjects)
      .map(([name, subject]) => [name, selectPoster(state, subject, MONDAY)])
      .filter(([, poster]) => poster),
  );
}
