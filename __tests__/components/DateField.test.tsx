import { screen } from '@testing-library/react-native';

import { DateField } from '@/components/form/DateField';

import { pressButton, renderWithProviders } from '../support/render';

async function openCalendar(range: { minDate?: string; maxDate?: string } = {}, value = '2027-01-15') {
  const onChange = jest.fn();
  await renderWithProviders(<DateField label="Ship date" value={value} onChange={onChange} {...range} />);
  await pressButton('Ship date');
  return onChange;
}

it('chooses a day of the next month', async () => {
  const onChange = await openCalendar();
  await pressButton('Next month');
  await pressButton('28 Feb 2027');
  expect(onChange).toHaveBeenCalledWith('2027-02-28');
});

it('reaches a month of another year through the title', async () => {
  const onChange = await openCalendar();
  await pressButton('January 2027');
  await pressButton('Next year');
  await pressButton('February 2028');
  await pressButton('29 Feb 2028');
  expect(onChange).toHaveBeenCalledWith('2028-02-29');
});

it('disables the days before minDate', async () => {
  await openCalendar({ minDate: '2027-01-10' });
  expect(screen.getByRole('button', { name: '9 Jan 2027' })).toBeDisabled();
  expect(screen.getByRole('button', { name: '10 Jan 2027' })).toBeEnabled();
});

it('does not page beyond the month of maxDate', async () => {
  await openCalendar({ maxDate: '2027-01-20' });
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

it('opens on the month of minDate when today is before it', async () => {
  await openCalendar({ minDate: '2090-06-10' }, '');
  expect(screen.getByText('June 2090')).toBeOnTheScreen();
});

it('titles a month year first in Chinese', async () => {
  await renderWithProviders(<DateField label="交期" value="2027-01-15" onChange={jest.fn()} />, { language: 'zh' });
  await pressButton('交期');
  expect(screen.getByText('2027年1月')).toBeOnTheScreen();
});
