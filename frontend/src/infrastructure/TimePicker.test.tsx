import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.useFakeTimers();

const picker = Platform.select({
  ios: {
    getProps: () => screen.UNSAFE_getByType('DateTimePicker').props,
    confirmTime(date) {
      fireEvent(
        screen.UNSAFE_getByType('DateTimePicker'),
        'valueChange',
        {},
        date,
      );
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    },
    pressCancel: () =>
      fireEvent.press(screen.getByRole('button', { name: 'Cancel' })),
  },
  android: {
    getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
    confirmTime: date => picker.getProps().onValueChange({}, date),
    pressCancel: () => picker.getProps().onDismiss(),
  },
});

function renderPicker() {
  const onClose = jest.fn();
  render(<TimePicker title="Starts" initialMinute={450} onClose={onClose} />);
  return onClose;
}

test('shows the initial time in a zone without daylight saving', () => {
  renderPicker();

  expect(picker.getProps()).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T07:30Z'),
  });
});

test.each([
  ['00:00', 0],
  ['23:59', 1439],
])('closes with %s as minute %i', (time, expectedMinute) => {
  const onClose = renderPicker();
  picker.confirmTime(new Date(`2000-01-01T${time}Z`));

  expect(onClose.mock.calls).toEqual([[expectedMinute]]);
});

test('closes with the initial minute after a cancel', () => {
  const onClose = renderPicker();
  picker.pressCancel();

  expect(onClose.mock.calls).toEqual([[450]]);
});
