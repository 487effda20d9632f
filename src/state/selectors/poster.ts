import { lruMemoize } from '@reduxjs/toolkit';
import type { Day as Weekday } from 'date-fns';
import { MOST_ROWS, type Poster } from '../../domain/share/poster';
import { bottlePoster } from '../../domain/share/posters/bottle';
import {
  summaryPoster,
  topListPoster,
} from '../../domain/share/posters/collection';
import { emptiesPoster } from '../../domain/share/posters/empties';
import { historyPoster } from '../../domain/share/posters/history';
import { monthPoster } from '../../domain/share/posters/month';
import { perfumePoster } from '../../domain/share/posters/perfume';
import { shelfPoster } from '../../domain/share/posters/shelf';
import {
  rankingBody,
  scenesBody,
  seasonsBody,
} from '../../domain/share/posters/wearStats';
import type { ShareSubject } from '../../domain/share/subject';
import type { Period } from '../../domain/stats/period';
import { describeWears } from '../../domain/stats/wording';
import { selectShowsPrices } from '../slices/shareSlice';
import type { RootState } from '../store';
import {
  selectBestValues,
  selectCollectionSummary,
  selectEmptiesByYear,
  selectMostRebought,
  selectTopList,
} from './collectionStats';
import { selectMonthEntries } from './monthEntries';
import { selectBottle, selectPerfume, selectWearsOf } from './records';
import {
  selectRanking,
  selectSceneBars,
  selectSeasonBars,
  selectTaste,
  selectWearCount,
} from './wearStats';

const WEAR_BODIES = {
  ranking: (state: RootState, period: Period) =>
    rankingBody(selectRanking(state, period, MOST_ROWS)),
  scenes: (state: RootState, period: Period) =>
    scenesBody(selectSceneBars(state, period)),
  seasons: (state: RootState, period: Period) =>
    seasonsBody(
      selectSeasonBars(state, period),
      bar => selectTaste(state, bar).perfumes[0],
    ),
};

function posterOf(
  state: RootState,
  subject: ShareSubject,
  firstWeekday: Weekday,
): Poster | undefined {
  const showsPrices = selectShowsPrices(state);

  switch (subject.kind) {
    case 'perfume': {
      const perfume = selectPerfume(state, subject.perfumeId);
      return perfume && perfumePoster(state.journal, perfume, showsPrices);
    }
    case 'history': {
      const perfume = selectPerfume(state, subject.perfumeId);
      return (
        perfume && historyPoster(perfume, selectWearsOf(state, perfume.id))
      );
    }
    case 'bottle': {
      const bottle = selectBottle(state, subject.bottleId);
      const perfume = selectPerfume(state, bottle?.perfumeId);
      return (
        bottle &&
        perfume &&
        bottlePoster(state.journal, bottle, perfume, showsPrices)
      );
    }
    case 'shelf':
      return shelfPoster(state.journal, subject.year);
    case 'month':
      return monthPoster(
        subject,
        selectMonthEntries(state, subject.month, subject.mode),
        firstWeekday,
      );
    case 'ranking':
    case 'seasons':
    case 'scenes':
      return {
        kicker: 'What I wore',
        subtitle: describeWears(
          selectWearCount(state, subject.period),
          subject.period,
        ),
        ...WEAR_BODIES[subject.kind](state, subject.period),
      };
    case 'top':
      return topListPoster(subject.list, selectTopList(state, subject.list));
    case 'summary':
      return summaryPoster(
        selectCollectionSummary(state),
        selectWearCount(state, 'all'),
        showsPrices,
      );
    case 'empties':
      return emptiesPoster(
        selectEmptiesByYear(state),
        selectMostRebought(state),
        showsPrices ? selectBestValues(state).best : [],
      );
  }
}

/**
 * Undefined once the subject is deleted. A poster is cheap to word and dear to
 * draw, so one that reads the same keeps its reference.
 */
export const selectPoster = lruMemoize(posterOf, {
  resultEqualityCheck: (a, b) => JSON.stringify(a) === JSON.stringify(b),
});
