import SystemPicker from '@react-native-community/datetimepicker';
import { act, create } from 'react-test-renderer';
import { InlineDateTimePicker } from '../../../src/services/device/InlineDateTimePicker';
import { SchemeContext } from '../../../src/theme/useTheme';

const today = new Date(2026, 4, 12);

async function opened(mode) {
  const onChange = jest.fn();
  const tree = await act(async () =>
    create(
      <SchemeContext value="dark">
        <InlineDateTimePicker mode={mode} value={today} onChange={onChange} />
      </SchemeContext>,
    ),
  );
  return { onChange, picker: tree.root.findByType(SystemPicker) };
}

test('the calendar reports the day it opens on, which a tap cannot choose', async () => {
  const { onChange } = await opened('date');

  expect(onChange.mock.calls).toEqual([[today]]);
});

test('the clock has the app’s theme, and reports nothing until it is turned', async () => {
  const { onChange, picker } = await opened('time');
  const turned = new Date(2026, 4, 12, 21, 15);
  picker.props.onValueChange({}, turned);

  expect(picker.props.themeVariant).toBe('dark');
  expect(onChange.mock.calls).toEqual([[turned]]);
});
