import type { Day as Weekday } from 'date-fns';
import {
  getCountry,
  getCurrencies,
  uses24HourClock,
} from 'react-native-localize';
import type { Region } from '../region';

const [SUNDAY, MONDAY, FRIDAY, SATURDAY] = [0, 1, 5, 6] as const;

// Hermes has no week data, so this is that of Unicode CLDR 48.
const countriesStartingOn: [Weekday, string][] = [
  [FRIDAY, 'MV'],
  [SATURDAY, 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'],
  [
    SUNDAY,
    `AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH
     KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US
     VE VI WS YE ZA ZW`,
  ],
];

const firstWeekdayIn = (country: string): Weekday =>
  countriesStartingOn.find(([, codes]) => codes.includes(country))?.[0] ??
  MONDAY;

const [currency = 'USD'] = getCurrencies();

export const region: Region = {
  currency,
  firstWeekday: firstWeekdayIn(getCountry()),
  uses24HourClock: uses24HourClock(),
};
