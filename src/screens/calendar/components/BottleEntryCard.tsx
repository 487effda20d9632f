import { BottleArt } from '../../../components/bottle/BottleArt';
import { useDeleteBottle } from '../../../components/bottle/useDeleteBottle';
import { useAppNavigation } from '../../../components/navigation/routes';
import { useSelection } from '../../../components/navigation/selection';
import { EntryMenu } from '../../../components/wear/EntryMenu';
import { describeBottle, formatLasted } from '../../../domain/bottles/wording';
import type { BottleEntry } from '../../../domain/calendar/monthEntries';
import { formatMoney } from '../../../domain/money/formatMoney';
import { dotted, spoken } from '../../../domain/text/wording';
import { EntryCard } from './EntryCard';
import { BOTTLE_EVENT_NAMES } from './Mark';

function storyOf({ kind, bottle }: BottleEntry) {
  const { price, currency, source, finalNote } = bottle;
  if (kind === 'emptied') {
    const lasted = formatLasted(bottle);
    return { level: 0, facts: lasted && `lasted ${lasted}`, note: finalNote };
  }
  return {
    level: 100,
    facts: dotted(price !== undefined && formatMoney(price, currency), source),
  };
}

export function BottleEntryCard({ entry }: { entry: BottleEntry }) {
  const { kind, perfume, bottle } = entry;
  const bottleId = bottle.id;
  const { navigate } = useAppNavigation();
  const askAndDelete = useDeleteBottle();
  const { level, facts, note } = storyOf(entry);

  return (
    <EntryCard
      picture={
        <BottleArt
          perfume={perfume}
          kind={bottle.kind}
          level={level}
          height={52}
        />
      }
      name={perfume.name}
      details={dotted(BOTTLE_EVENT_NAMES[kind], describeBottle(bottle), facts)}
      note={note}
      menu={
        <EntryMenu
          title={spoken(perfume.name, describeBottle(bottle))}
          onEdit={() => navigate('BottleEditor', { bottleId })}
          onDelete={() => askAndDelete(bottleId)}
        />
      }
      selected={useSelection().bottleId === bottleId}
      onOpen={() => navigate('Bottle', { bottleId })}
    />
  );
}
