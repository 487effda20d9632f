import type { Period } from '../../../domain/stats/period';
import type { WearBar } from '../../../domain/stats/wearBars';
import { describeScentType } from '../../../domain/stats/wording';
import { counted, spoken } from '../../../domain/text/wording';
import { TasteSheet } from '../components/TasteSheet';
import { usePerfumesSheet } from './usePerfumesSheet';

/** What a season's or a scene's bar says and does, in either kind of chart. */
export function useWearBars(period: Period) {
  const openSheet = usePerfumesSheet();

  return (bar: WearBar) => ({
    label: bar.label,
    note: bar.scentType,
    name: spoken(
      `${bar.label}: ${counted(bar.wears, 'wear')}`,
      describeScentType(bar),
    ),
    onPress: () =>
      openSheet(onOpen => (
        <TasteSheet bar={bar} period={period} onOpen={onOpen} />
      )),
  });
}
