import '@/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { EarningsChart } from './EarningsChart';

const BARS = [
  { month: '2026-11-01', paidCents: 100_000 },
  { month: '2026-12-01', paidCents: 445_000 },
];

async function adjustChart(actionName: string) {
  const onSelect = jest.fn();
  await render(<EarningsChart bars={BARS} selectedMonth="2026-12-01" onSelect={onSelect} />);
  await fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  return onSelect;
}

it('lets a screen reader select the previous month', async () => {
  expect(await adjustChart('decrement')).toHaveBeenCalledWith('2026-11-01');
});

it('selects nothing after the last month', async () => {
  expect(await adjustChart('increment')).not.toHaveBeenCalled();
});
