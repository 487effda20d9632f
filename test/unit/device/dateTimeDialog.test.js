import { act, create } from 'react-test-renderer';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTimeDialog } from '../../../src/services/device/DateTimeDialog';

// Jest resolves files as iOS does, so the library's Android half is out of reach.
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-localize', () => ({
  getCountry: () => 'EG',
  getCurrencies: () => ['EGP'],
  uses24HourClock: () => false,
}));

const { open, dismiss } = DateTimePickerAndroid;
const shown = () => open.mock.lastCall[0];

let tree, heard;

/** Every render has a new date and new handlers, as a form's would. */
const dialog = render => (
  <DateTimeDialog
    mode="date"
    label="Date"
    value={new Date(2026, 4, 12, 9, render)}
    onChange={value => heard.push([render, value])}
    onClose={() => heard.push([render, 'closed'])}
  />
);

beforeEach(async () => {
  jest.clearAllMocks();
  heard = [];
  await act(async () => (tree = create(dialog(1))));
  await act(async () => tree.update(dialog(2)));
});

test('it opens once however often the form renders, with the region’s week and clock', () => {
  expect(open).toHaveBeenCalledTimes(1);
  expect(shown()).toMatchObject({ firstDayOfWeek: 6, is24Hour: false });
});

test('a choice reaches the form as it is now, and closes the dialog', () => {
  const picked = new Date(2026, 4, 3);
  shown().onValueChange({}, picked);

  expect(heard).toEqual([
    [2, picked],
    [2, 'closed'],
  ]);
});

test('dismissing it changes nothing', () => {
  shown().onDismiss();

  expect(heard).toEqual([[2, 'closed']]);
});

test('it goes when its form does', async () => {
  expect(dismiss).not.toHaveBeenCalled();
  await act(async () => tree.unmount());

  expect(dismiss).toHaveBeenCalledWith('date');
});
