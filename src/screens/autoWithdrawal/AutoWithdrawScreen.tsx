import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAutoWithdrawal, useAutoWithdrawalRuns } from '@/api/autoWithdrawal.api';
import { AutoWithdrawIntro } from '@/components/autoWithdrawal/AutoWithdrawIntro';
import { DisableRuleButton } from '@/components/autoWithdrawal/DisableRuleButton';
import { RuleSummary } from '@/components/autoWithdrawal/RuleSummary';
import { RunRow } from '@/components/autoWithdrawal/RunRow';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryStatus } from '@/components/ui/QueryContent';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionedList } from '@/components/ui/SectionedList';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';

export function AutoWithdrawScreen(): ReactNode {
  const { t } = useTranslation('autoWithdrawal');
  const navigation = useNavigation();
  const autoWithdrawal = useAutoWithdrawal();
  const runs = useAutoWithdrawalRuns();
  const sections = useMemo(
    () => [{ title: t('history.title'), items: runs.data ?? [] }],
    [runs.data, t],
  );

  if (!autoWithdrawal.data) {
    const skeleton = (
      <>
        <SkeletonBlock height={112} radius="featureCard" />
        <SkeletonRows rowCount={3} />
      </>
    );
    return (
      <ScrollScreen header={t('title')} queries={[autoWithdrawal]}>
        <QueryStatus query={autoWithdrawal} skeleton={skeleton} />
      </ScrollScreen>
    );
  }

  const { data } = autoWithdrawal;
  const openForm = (): void => navigation.navigate('AutoWithdrawForm', { autoWithdrawal: data });
  const footer = data.rule ? (
    <Columns>
      <DisableRuleButton />
      <Button label={t('rule.change')} onPress={openForm} />
    </Columns>
  ) : (
    <Button label={t('intro.start')} onPress={openForm} />
  );

  return (
    <ScreenFrame header={t('title')} footer={footer}>
      <SectionedList
        query={runs}
        relatedQueries={[autoWithdrawal]}
        sections={sections}
        renderItem={(run) => <RunRow run={run} />}
        header={
          data.rule ? (
            <RuleSummary rule={data.rule} nextPremiumCents={data.nextPremiumCents} />
          ) : (
            <AutoWithdrawIntro />
          )
        }
        emptyState={
          data.rule?.destination?.verified && (
            <EmptyState
              icon="calendar-outline"
              title={t('history.emptyTitle')}
              message={t('history.emptyMessage')}
            />
          )
        }
      />
    </ScreenFrame>
  );
}
