import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getIncomeLetterSource, useIncomeSummary } from '@/api/documents.api';
import type { IncomeSummary } from '@/api/generated';
import { AmountCard } from '@/components/documents/AmountCard';
import { DetailRow } from '@/components/ui/DetailRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { RowGroup } from '@/components/ui/Surface';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/useForm';
import { formatCents } from '@/utils/money';

const MAX_ADDRESSEE_LENGTH = 80;

const SKELETON = (
  <>
    <SkeletonBlock height={130} radius="featureCard" />
    <SkeletonBlock height={108} />
    <SkeletonBlock height={58} radius="input" />
  </>
);

export function ProofOfIncomeScreen(): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const query = useIncomeSummary();
  const title = t('income.title');
  const hasContract = Boolean(query.data?.employerNames.length);
  const form = useForm({
    initialValues: { addressee: '' },
    onSubmit: ({ addressee }) =>
      navigation.navigate('Pdf', { title, source: getIncomeLetterSource(addressee) }),
  });
  return (
    <ScrollScreen
      header={title}
      queries={[query]}
      footer={hasContract && <SubmitButton label={t('income.create')} onPress={form.submitForm} />}
    >
      <QueryContent query={query} skeleton={SKELETON}>
        {(summary) =>
          hasContract ? (
            <>
              <LetterSummary summary={summary} />
              <TextField
                {...form.bindField('addressee')}
                label={t('income.addressee')}
                hint={t('income.addresseeHint')}
                maxLength={MAX_ADDRESSEE_LENGTH}
                autoCapitalize="words"
                autoComplete="off"
                returnKeyType="done"
              />
              <Notice icon="lock-closed-outline" message={t('income.contents')} />
            </>
          ) : (
            <EmptyState
              icon="ribbon-outline"
              title={t('income.emptyTitle')}
              message={t('income.emptyMessage')}
              action={{ label: t('seeContracts'), onPress: () => navigation.navigate('Contracts') }}
            />
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}

function LetterSummary({ summary }: { summary: IncomeSummary }): ReactNode {
  const { t } = useTranslation('documents');
  const { averageCents, totalCents, monthCount, workerName, employerNames } = summary;
  return (
    <>
      <AmountCard
        label={t('income.average')}
        amountCents={averageCents}
        caption={t('income.period', { count: monthCount, amount: formatCents(totalCents) })}
      />
      <RowGroup>
        <DetailRow label={t('income.name')} value={workerName} />
        <DetailRow
          label={t('income.employer', { count: employerNames.length })}
          value={employerNames.join(', ')}
        />
      </RowGroup>
    </>
  );
}
