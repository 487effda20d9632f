import { Flow } from '../../components/layout/Flow';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { TOP_LISTS } from '../../domain/stats/topLists';
import { BestEmptiesCard } from './components/BestEmptiesCard';
import { EmptiesCard } from './components/EmptiesCard';
import { RankingCard } from './components/RankingCard';
import { ScenesCard } from './components/ScenesCard';
import { SeasonsCard } from './components/SeasonsCard';
import { StatsHeader } from './components/StatsHeader';
import { SummaryTiles } from './components/SummaryTiles';
import { TopListCard } from './components/TopListCard';

export function StatsScreen() {
  return (
    <Screen header={<StatsHeader />}>
      <Scroll>
        <SummaryTiles />
        <Flow most={3}>
          <RankingCard />
          <SeasonsCard />
          <ScenesCard />
          <EmptiesCard />
          <BestEmptiesCard />
          {TOP_LISTS.map(list => (
            <TopListCard key={list} list={list} />
          ))}
        </Flow>
      </Scroll>
    </Screen>
  );
}
