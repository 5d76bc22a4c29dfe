/** @jest-environment ./tests/environments/timeZoneEnvironment.js */
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getPresentedPicker, resetPicker } from '@/tests/doubles/dateTimePicker';

import { NativeDateInput } from './NativeDateInput';

jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('@/tests/doubles/dateTimePicker'),
);

declare function setTimeZone(name: string): void;

async function openPicker(value: string) {
  const onChange = jest.fn<void, [string]>();
  await render(
    <NativeDateInput
      value={value}
      maximumDate="2027-12-31"
      displayText="4 Jan 2027"
      accessibilityLabel="Date received"
      onChange={onChange}
    />,
  );
  if (Platform.OS === 'android') {
    await fireEvent.press(screen.getByRole('button', { name: 'Date received' }));
  }
  return { picker: getPresentedPicker(), onChange };
}

beforeEach(resetPicker);

describe.each([
  { timeZone: 'America/Los_Angeles', januaryOffsetMinutes: 480, clockChangeDate: '2027-03-14' },
  { timeZone: 'Pacific/Auckland', januaryOffsetMinutes: -780, clockChangeDate: '2027-09-26' },
])('in $timeZone', ({ timeZone, januaryOffsetMinutes, clockChangeDate }) => {
  beforeAll(() => setTimeZone(timeZone));

  test('the time zone is in effect', () => {
    expect(new Date(2027, 0, 4).getTimezoneOffset()).toBe(januaryOffsetMinutes);
  });

  test('opens the picker on the same calendar date', async () => {
    const { picker } = await openPicker('2027-01-04');

    expect(picker.value.toDateString()).toBe('Mon Jan 04 2027');
  });

  test.each(['2027-01-01', clockChangeDate])(
    'keeps %s through three round trips',
    async (initialValue) => {
      let value = initialValue;
      for (let tripIndex = 0; tripIndex < 3; tripIndex++) {
        const { picker, onChange } = await openPicker(value);
        picker.onValueChange({}, picker.value);
        value = String(onChange.mock.lastCall?.[0]);
      }

      expect(value).toBe(initialValue);
    },
  );

  test.each([0, 23])('reports the local date of a selection at hour %d', async (hour) => {
    const { picker, onChange } = await openPicker('2027-01-04');

    picker.onValueChange({}, new Date(2027, 0, 2, hour));

    expect(onChange).toHaveBeenCalledWith('2027-01-02');
  });

  test('allows the whole of the maximum date', async () => {
    const { picker } = await openPicker('2027-01-04');

    expect(picker.maximumDate).toEqual(new Date(2027, 11, 31, 23, 59, 59, 999));
  });
});
