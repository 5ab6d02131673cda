import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import moment from 'moment';

import { getToday, toCalendarDate } from '@/utils/dates';

import { type DownloadSource, PDF_MIME_TYPE } from './downloads.api';
import {
  getIncomeSummary,
  getPayslip,
  getStatement,
  type GetStatementParams,
  type IncomeSummary,
  listEarnings,
  listPayslips,
  type MonthlyEarnings,
  type Payslip,
  type PayslipDetail,
  type Statement,
} from './generated';
import { type PagedQuery, usePagedQuery } from './pagination';
import { PERSISTED } from './queryCache';

const STATEMENT_MIME_TYPES = { pdf: PDF_MIME_TYPE, csv: 'text/csv' };

export function useEarnings(): UseQueryResult<MonthlyEarnings[]> {
  return useQuery({
    queryKey: ['payslips', 'earnings'],
    queryFn: ({ signal }) => listEarnings({ signal }),
    meta: PERSISTED,
  });
}

/** `month` is the first day of a month. */
export function usePayslips(month: string): PagedQuery<Payslip> {
  const paydayTo = toCalendarDate(moment(month).endOf('month'));
  return usePagedQuery({
    queryKey: ['payslips', 'list', month],
    fetchPage: (cursor, signal) =>
      listPayslips({ paydayFrom: month, paydayTo, cursor }, { signal }),
    meta: PERSISTED,
  });
}

export function usePayslip(payslipId: string): UseQueryResult<PayslipDetail> {
  return useQuery({
    queryKey: ['payslips', 'detail', payslipId],
    queryFn: ({ signal }) => getPayslip(payslipId, { signal }),
    meta: PERSISTED,
  });
}

export function useStatement(period: GetStatementParams): UseQueryResult<Statement> {
  return useQuery({
    queryKey: ['wallet', 'statement', period],
    queryFn: ({ signal }) => getStatement(period, { signal }),
    meta: PERSISTED,
  });
}

export function useIncomeSummary(): UseQueryResult<IncomeSummary> {
  return useQuery({
    queryKey: ['payslips', 'income'],
    queryFn: ({ signal }) => getIncomeSummary({ signal }),
    meta: PERSISTED,
  });
}

export function getPayslipSource({ id, payday, paidAt }: Payslip): DownloadSource {
  return {
    path: `/payslips/${id}/document`,
    fileName: `payslip-${payday}.pdf`,
    // The document changes when held pay is credited.
    cacheKey: paidAt ? `payslip-${id}` : undefined,
  };
}

export function getStatementSource(
  period: GetStatementParams,
  format: keyof typeof STATEMENT_MIME_TYPES,
): DownloadSource {
  return {
    path: `/statement/${format}`,
    params: period,
    fileName: `statement-${period.startDate}-to-${period.endDate}.${format}`,
    mimeType: STATEMENT_MIME_TYPES[format],
  };
}

export function getIncomeLetterSource(addressee: string): DownloadSource {
  return {
    path: '/income/letter',
    params: { addressee },
    fileName: `proof-of-income-${getToday()}.pdf`,
  };
}
