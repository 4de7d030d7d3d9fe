import { render, screen, userEvent } from '@testing-library/react-native';
import MonthCalendar from '../../src/components/calendar/MonthCalendar.js';
import { formatDateKey } from '../../src/utils/dateFormat.js';

const getDay = (dateKey) => screen.getByRole('radio', { name: formatDateKey(dateKey) });

test('selects only available dates inside the range', async () => {
  const onSelect = jest.fn();
  render(
    <MonthCalendar
      value="2027-03-30"
      dateRange={{ minDate: '2027-03-29', maxDate: '2027-04-01' }}
      isDateAvailable={(dateKey) => dateKey !== '2027-03-31'}
      onSelect={onSelect}
    />,
  );
  expect(await screen.findByRole('button', { name: 'Previous month' })).toBeDisabled();
  expect(getDay('2027-03-30')).toBeChecked();
  for (const dateKey of ['2027-03-28', '2027-03-29', '2027-03-31']) await userEvent.press(getDay(dateKey));

  await userEvent.press(screen.getByRole('button', { name: 'Next month' }));
  for (const dateKey of ['2027-04-01', '2027-04-02']) await userEvent.press(getDay(dateKey));
  expect(onSelect.mock.calls).toEqual([['2027-03-29'], ['2027-04-01']]);
});
