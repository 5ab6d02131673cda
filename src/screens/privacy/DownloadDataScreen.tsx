import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareDownload } from '@/api/downloads.api';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { RowGroup } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';
import { getToday } from '@/utils/dates';

const CONTENTS = [
  { name: 'account', icon: 'person-outline' },
  { name: 'money', icon: 'wallet-outline' },
  { name: 'work', icon: 'briefcase-outline' },
  { name: 'insurance', icon: 'shield-checkmark-outline' },
] as const;

export function DownloadDataScreen(): ReactNode {
  const { t } = useTranslation('privacy');
  const shareDownload = useShareDownload({ stepUpPrompt: t('download.prompt') });

  function downloadData(): void {
    shareDownload.mutate({
      path: '/me/export',
      fileName: `fernpay-data-${getToday()}.zip`,
      mimeType: 'application/zip',
    });
  }

  return (
    <ScrollScreen
      header={t('download.title')}
      footer={
        <SubmitButton
          icon="download-outline"
          label={t('download.submit')}
          isLoading={shareDownload.isPending}
          error={shareDownload.error}
          onPress={downloadData}
        />
      }
    >
      <Typography color="textSecondary">{t('download.message')}</Typography>
      <RowGroup>
        {CONTENTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`download.${name}.title`)}
            subtitle={t(`download.${name}.message`)}
          />
        ))}
      </RowGroup>
      <Notice icon="lock-closed-outline" message={t('download.caution')} />
    </ScrollScreen>
  );
}
