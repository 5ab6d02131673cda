import { buildChartBars } from './earningsMonths';

const EARNINGS = [
  { month: '2025-06-01', paidCents: 100_000 },
  { month: '2026-12-01', paidCents: 445_000 },
];

it.each([
  ['2026-12-01', '2026-01-01', '2026-12-01'],
  ['2026-01-01', '2026-01-01', '2026-12-01'],
  ['2025-12-01', '2025-01-01', '2025-12-01'],
])('charts %s on the page from %s to %s', (selectedMonth, expectedFirst, expectedLast) => {
  const bars = buildChartBars(EARNINGS, selectedMonth);

  expect([bars.at(0)?.month, bars.at(-1)?.month]).toEqual([expectedFirst, expectedLast]);
});

it('charts a month without earnings as zero', () => {
  expect(buildChartBars(EARNINGS, '2026-12-01').slice(-2)).toEqual([
    { month: '2026-11-01', paidCents: 0 },
    { month: '2026-12-01', paidCents: 445_000 },
  ]);
});
