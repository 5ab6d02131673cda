import { screen, waitFor } from '@testing-library/react-native';

import type { IncomeSummary, PaginatedPayslipList, Statement } from '@/api/generated';
import { buildEarnings, buildPayslip } from '@/testing/fixtures/documents';
import { fillField, pickDate, pressButton } from '@/testing/interactions';
import { mockEndpoint, mockRefusal, type RecordedRequest } from '@/testing/mockServer';
import { renderApp, setOnline } from '@/testing/renderApp';

function getLastQuery(requests: RecordedRequest[]) {
  return Object.fromEntries(requests.at(-1)?.url.searchParams ?? []);
}

describe('payslips', () => {
  function mockPayslips() {
    mockEndpoint('get', '/earnings', [buildEarnings({ month: '2026-11-01' }), buildEarnings()]);
    const page: PaginatedPayslipList = { results: [buildPayslip()], next: null };
    return mockEndpoint('get', '/payslips', page);
  }

  it('breaks the latest month down into its non-zero parts', async () => {
    mockPayslips();

    await renderApp({ link: 'payslips' });
    await screen.findByText('Northwind Labs');

    expect(screen.getByText('−$283.55')).toBeOnTheScreen();
    expect(screen.queryByText('Milestones')).not.toBeOnTheScreen();
  });

  it('loads the payslips of the month that the switcher selects', async () => {
    const requests = mockPayslips();
    await renderApp({ link: 'payslips' });

    await pressButton('Previous month');
    await screen.findByText('Northwind Labs');

    expect(getLastQuery(requests)).toEqual({ paydayFrom: '2026-11-01', paydayTo: '2026-11-30' });
  });

  it('shows an empty state before the first payday', async () => {
    mockEndpoint('get', '/earnings', []);

    await renderApp({ link: 'payslips' });

    expect(await screen.findByText('No payslips yet')).toBeOnTheScreen();
  });
});

describe('payslip', () => {
  function openPayslip(payslip = buildPayslip()) {
    mockEndpoint('get', `/payslips/${payslip.id}`, payslip);
    return renderApp({ link: `payslips/${payslip.id}` });
  }

  it('shows the rate of a converted line', async () => {
    await openPayslip();

    expect(await screen.findByText('€3,000.00 at 0.92 EUR per USD')).toBeOnTheScreen();
  });

  it('explains a negative net pay', async () => {
    await openPayslip(buildPayslip({ netCents: -40_000, paidAt: null, transactionId: null }));

    expect(await screen.findByText(/\$400\.00 will come off your next/)).toBeOnTheScreen();
  });

  it('downloads its PDF', async () => {
    const requests = mockEndpoint('get', '/payslips/payslip-1/document', '%PDF');
    await openPayslip();

    await pressButton('View PDF');

    await waitFor(() => expect(requests).toHaveLength(1));
  });
});

describe('statements', () => {
  async function openStatements() {
    const requests = mockEndpoint<Statement>('get', '/statement', {
      startDate: '2026-03-01',
      endDate: '2026-03-31',
      openingCents: 50_000,
      inflowCents: 20_000,
      outflowCents: -10_000,
      closingCents: 60_000,
      entryCount: 2,
    });
    const services = await renderApp({ link: 'statements' });
    await screen.findByLabelText('Closing balance: $600.00');
    return { requests, services };
  }

  it('moves the start date when the end date is picked before it', async () => {
    const { requests } = await openStatements();

    await pickDate('To', '2026-03-31');
    await screen.findByLabelText('Closing balance: $600.00');

    expect(getLastQuery(requests)).toEqual({ startDate: '2026-03-31', endDate: '2026-03-31' });
  });

  it('shares the CSV of the chosen period', async () => {
    mockEndpoint('get', '/statement/csv', 'Date');
    const { services } = await openStatements();
    await pickDate('From', '2026-03-01');
    await pickDate('To', '2026-03-31');

    await pressButton('Share CSV');

    await waitFor(() =>
      expect(services.files.shareFile).toHaveBeenCalledWith(
        expect.stringContaining('statement-2026-03-01-to-2026-03-31.csv'),
        'text/csv',
      ),
    );
  });

  it('shows why a download was refused', async () => {
    mockRefusal('get', '/statement/csv', { reason: 'Try again in a minute.' }, 429);
    await openStatements();

    await pressButton('Share CSV');

    expect(await screen.findByText('Try again in a minute.')).toBeOnTheScreen();
  });

  it('says that downloads need a connection while offline', async () => {
    await openStatements();

    setOnline(false);

    expect(await screen.findByText('Reconnect to download this statement.')).toBeOnTheScreen();
  });
});

describe('proof of income', () => {
  function openProofOfIncome(employerNames: string[]) {
    mockEndpoint<IncomeSummary>('get', '/income', {
      workerName: 'Amara Okafor',
      employerNames,
      monthCount: 12,
      totalCents: 5_340_000,
      averageCents: 445_000,
    });
    return renderApp({ link: 'proof-of-income' });
  }

  it('requests the letter for the typed addressee', async () => {
    const requests = mockEndpoint('get', '/income/letter', '%PDF');
    await openProofOfIncome(['Northwind Labs']);
    await fillField('Addressed to (optional)', 'Smith & Sons');

    await pressButton('Create letter');

    await waitFor(() => expect(getLastQuery(requests)).toEqual({ addressee: 'Smith & Sons' }));
  });

  it('offers no letter without a signed contract', async () => {
    await openProofOfIncome([]);

    expect(await screen.findByText('Nothing to confirm yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Create letter' })).not.toBeOnTheScreen();
  });
});
