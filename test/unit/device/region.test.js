import { loadOnPhone } from '../../support/phone';

test.each([
  ['DE', 'EUR', true, 1],
  ['GB', 'GBP', true, 1],
  ['US', 'USD', false, 0],
  ['JP', 'JPY', true, 0],
  ['EG', 'EGP', false, 6],
  ['MV', 'MVR', true, 5],
])(
  'a phone in %s has its currency, clock and first weekday',
  (country, currency, uses24HourClock, firstWeekday) => {
    const RNLocalize = {
      getCountry: () => country,
      getCurrencies: () => [currency, 'CHF'],
      uses24HourClock: () => uses24HourClock,
    };

    expect(loadOnPhone('region', { RNLocalize })).toEqual({
      currency,
      uses24HourClock,
      firstWeekday,
    });
  },
);
