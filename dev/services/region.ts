import { getCurrencies, uses24HourClock } from 'react-native-localize';
import type { Region } from '../../src/services/region';

interface LocaleWithWeek extends Intl.Locale {
  getWeekInfo?(): { firstDay: number };
}

const locale: LocaleWithWeek = new Intl.Locale(navigator.language);
const isoWeekday = locale.getWeekInfo?.().firstDay ?? 1;

export const region: Region = {
  currency: getCurrencies()[0] ?? 'USD',
  firstWeekday: (isoWeekday % 7) as Region['firstWeekday'],
  uses24HourClock: uses24HourClock(),
};
