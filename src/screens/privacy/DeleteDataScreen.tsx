import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletionOverview } from '@/api/generated';
import { useDeletionOverview } from '@/api/privacy.api';
import { DeletionBlockers } from '@/components/privacy/DeletionBlockers';
import { CancelDeletionButton, RequestDeletionButton } from '@/components/privacy/DeletionButtons';
import { DeletionProgress } from '@/components/privacy/DeletionProgress';
import { DeletionScope } from '@/components/privacy/DeletionScope';
import { OpenItems } from '@/components/privacy/OpenItems';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { RowGroup } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';

export function DeleteDataScreen(): ReactNode {
  const { t } = useTranslation('privacy');
  const query = useDeletionOverview();
  return (
    <ScrollScreen
      header={t('deletion.title')}
      queries={[query]}
      footer={query.data && renderMainAction(query.data)}
    >
      <QueryContent query={query}>{(overview) => <Overview overview={overview} />}</QueryContent>
    </ScrollScreen>
  );
}

function renderMainAction({ deletionStatus, blockers }: DeletionOverview): ReactNode {
  return deletionStatus === 'requested' ? (
    <CancelDeletionButton />
  ) : (
    <RequestDeletionButton isBlocked={blockers.length > 0} />
  );
}

function Overview({ overview }: { overview: DeletionOverview }): ReactNode {
  const { t } = useTranslation('privacy');
  const navigation = useNavigation();
  const { dueAt, blockers } = overview;
  return (
    <>
      {blockers.length > 0 && (
        <Notice tone="warning" message={t(dueAt ? 'blockers.willLapse' : 'blockers.explanation')} />
      )}
      <DeletionBlockers blockers={blockers} />
      {dueAt && <DeletionProgress dueAt={dueAt} />}
      {!dueAt && blockers.length === 0 && (
        <Typography color="textSecondary">{t('deletion.introduction')}</Typography>
      )}
      <OpenItems overview={overview} />
      <SectionHeader title={t('scope.title')} />
      <DeletionScope />
      <RowGroup>
        <ListRow
          hasChevron
          icon="download-outline"
          title={t('deletion.downloadFirst')}
          onPress={() => navigation.navigate('DownloadData')}
        />
      </RowGroup>
    </>
  );
}
