import { useState } from 'react';
import { BarRow } from '../../../components/charts/BarRow';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Stack';
import { formatNumber } from '../../../domain/text/wording';
import { useAppSelector } from '../../../state/hooks';
import { selectSceneBars } from '../../../state/selectors/wearStats';
import { selectPeriod } from '../../../state/slices/statsSlice';
import { useColors } from '../../../theme/useTheme';
import { useWearBars } from '../hooks/useWearBars';
import { StatsCard, type Hint } from './StatsCard';

const HINT: Hint = {
  icon: 'map-marker-outline',
  text: 'Pick a scene for each wear to see what you reach for, and where.',
};

const SHOWN_AT_FIRST = 10;

export function ScenesCard() {
  const { primary, muted } = useColors();
  const [showsAll, setShowsAll] = useState(false);
  const period = useAppSelector(selectPeriod);
  const bars = useAppSelector(state => selectSceneBars(state, period));
  const propsOf = useWearBars(period);
  const most = Math.max(...bars.map(bar => bar.wears));

  return (
    <StatsCard
      title="By scene"
      subject={{ kind: 'scenes', period }}
      isEmpty={bars.length === 0}
      hint={HINT}
      footnote="Tap a scene for its perfumes and notes"
    >
      <Column>
        {(showsAll ? bars : bars.slice(0, SHOWN_AT_FIRST)).map(bar => (
          <BarRow
            key={bar.key}
            {...propsOf(bar)}
            value={formatNumber(bar.wears)}
            fills={[{ amount: bar.wears, color: bar.key ? primary : muted }]}
            most={most}
          />
        ))}
      </Column>
      {bars.length > SHOWN_AT_FIRST && (
        <Button
          look="tonal"
          label={showsAll ? 'Fewer scenes' : 'Every scene'}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </StatsCard>
  );
}
