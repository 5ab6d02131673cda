import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getStatementSource, useStatement } from '@/api/documents.api';
import { useShareDownload } from '@/api/downloads.api';
import type { GetStatementParams, Statement } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Columns } from '@/components/ui/Columns';
import { DateField } from '@/components/ui/DateField';
import { DetailRow } from '@/components/ui/DetailRow';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Row } from '@/components/ui/Stack';
import { RowGroup } from '@/components/ui/Surface';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getToday } from '@/utils/dates';
import { formatCents, formatSignedCents } from '@/utils/money';

import { getPresetPeriod, PRESET_NAMES, type PresetName } from './statementPeriods';

export function StatementsScreen(): ReactNode {
  const { t } = useTranslation('documents');
  const today = getToday();
  const [selection, setSelection] = useState<PresetName | GetStatementParams>('thisMonth');
  const period = typeof selection === 'string' ? getPresetPeriod(selection, today) : selection;
  const query = useStatement(period);
  const { startDate, endDate } = period;
  return (
    <ScrollScreen
      header={t('statements.title')}
      queries={[query]}
      footer={<StatementActions period={period} />}
    >
      <Row wrap gap="sm">
        {PRESET_NAMES.map((name) => (
          <ChoiceChip
            key={name}
            label={t(`statements.presets.${name}`)}
            isSelected={name === selection}
            onPress={() => setSelection(name)}
          />
        ))}
      </Row>
      <DateField
        label={t('statements.from')}
        value={startDate}
        maximumDate={today}
        onChange={(date) =>
          setSelection({ startDate: date, endDate: date > endDate ? date : endDate })
        }
      />
      <DateField
        label={t('statements.to')}
        value={endDate}
        maximumDate={today}
        onChange={(date) =>
          setSelection({ startDate: date < startDate ? date : startDate, endDate: date })
        }
      />
      <SectionHeader title={t('statements.summary')} />
      <QueryContent query={query} skeleton={<SkeletonBlock height={217} />}>
        {(statement) => <StatementSummary statement={statement} />}
      </QueryContent>
    </ScrollScreen>
  );
}

function StatementSummary({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation('documents');
  return (
    <>
      <RowGroup>
        <DetailRow label={t('statements.opening')} value={formatCents(statement.openingCents)} />
        <DetailRow
          label={t('statements.inflow')}
          value={formatSignedCents(statement.inflowCents)}
          valueColor={statement.inflowCents > 0 ? 'success' : 'text'}
        />
        <DetailRow label={t('statements.outflow')} value={formatCents(statement.outflowCents)} />
        <DetailRow label={t('statements.closing')} value={formatCents(statement.closingCents)} />
      </RowGroup>
      {statement.entryCount === 0 && <Notice message={t('statements.noEntries')} />}
    </>
  );
}

function StatementActions({ period }: { period: GetStatementParams }): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const share = useShareDownload();

  function openPdf(): void {
    navigation.navigate('Pdf', {
      title: t('statements.documentTitle'),
      source: getStatementSource(period, 'pdf'),
    });
  }

  if (!isOnline) {
    return <Notice icon="cloud-offline-outline" message={t('statements.offline')} />;
  }
  return (
    <>
      <ErrorNotice error={share.error} />
      <Columns>
        <Button
          variant="secondary"
          label={t('statements.shareCsv')}
          isLoading={share.isPending}
          onPress={() => share.mutate(getStatementSource(period, 'csv'))}
        />
        <Button label={t('viewPdf')} onPress={openPdf} />
      </Columns>
    </>
  );
}
