import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { parseDay } from '../../src/domain/dates.js';
import { DatePicker } from '../../src/platform/DatePicker.js';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const EARLIER_DATE = parseDay('2027-01-10');
const LATER_DATE = parseDay('2027-01-11');

// Both systems receive the same range, and Android's picker renders without a navigator.
beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
afterEach(() => jest.restoreAllMocks());

function getNativeProps(props) {
  render(<DatePicker mode="date" {...props} />);
  return DateTimePicker.mock.lastCall[0];
}

test('a value without a range is unchanged', () => {
  expect(getNativeProps({ value: LATER_DATE }).value).toEqual(LATER_DATE);
});

test('a value before minimumDate is clamped to it', () => {
  const { value } = getNativeProps({ value: EARLIER_DATE, minimumDate: LATER_DATE });
  expect(value).toEqual(LATER_DATE);
});

test('a value after maximumDate is clamped to it', () => {
  const { value } = getNativeProps({ value: LATER_DATE, maximumDate: EARLIER_DATE });
  expect(value).toEqual(EARLIER_DATE);
});

test('a minimumDate after maximumDate is clamped to it', () => {
  const { minimumDate } = getNativeProps({
    value: EARLIER_DATE,
    minimumDate: LATER_DATE,
    maximumDate: EARLIER_DATE,
  });
  expect(minimumDate).toEqual(EARLIER_DATE);
});
