import { CurrencyField } from '../../../components/forms/CurrencyField';
import { SegmentedField } from '../../../components/forms/SegmentedField';
import { Card } from '../../../components/ui/Card';
import { HEMISPHERE_NAMES, THEME_NAMES } from '../../../domain/records/names';
import type { Settings } from '../../../domain/records/settings';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectSettings } from '../../../state/selectors/records';
import { settingsChanged } from '../../../state/slices/journalSlice';

export function PreferencesCard() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const change = (changes: Partial<Settings>) =>
    dispatch(settingsChanged(changes));

  return (
    <Card title="Preferences">
      <SegmentedField
        label="Theme"
        names={THEME_NAMES}
        value={settings.theme}
        onChange={theme => change({ theme })}
      />
      <SegmentedField
        label="Hemisphere"
        hint="Decides which months make each season."
        names={HEMISPHERE_NAMES}
        value={settings.hemisphere}
        onChange={hemisphere => change({ hemisphere })}
      />
      <CurrencyField
        label="Default currency"
        hint="For new bottles. Prices are never converted."
        value={settings.defaultCurrency}
        onChange={defaultCurrency => change({ defaultCurrency })}
      />
    </Card>
  );
}
