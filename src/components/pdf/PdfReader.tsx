import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type DownloadSource, PDF_MIME_TYPE, useDownload } from '@/api/downloads.api';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryStatus } from '@/components/ui/QueryContent';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { Stack } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { useServices } from '@/services';
import { showToast } from '@/store/toast.store';
import { spacing } from '@/theme/metrics';

interface PdfReaderProps {
  title: string;
  source: DownloadSource;
  /** Appears once the document is on screen. */
  footer?: ReactNode;
}

/** A whole screen that downloads, shows and shares a PDF. */
export function PdfReader({ title, source, footer }: PdfReaderProps): ReactNode {
  const { t } = useTranslation(['work', 'common']);
  const { files, pdfViewer } = useServices();
  const { query, progress, restartDownload } = useDownload(source);
  const [viewerStatus, setViewerStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const file =
    query.isSuccess && !query.isFetching && viewerStatus !== 'failed' ? query.data : undefined;

  function shareFile(path: string): void {
    files.shareFile(path, PDF_MIME_TYPE).catch(() => showToast(t('pdf.shareFailed'), 'danger'));
  }

  function retryDownload(): void {
    void restartDownload().finally(() => setViewerStatus('loading'));
  }

  function renderStatus(): ReactNode {
    if (query.isFetching) {
      return <DownloadProgress progress={progress} />;
    }
    if (viewerStatus === 'failed') {
      return (
        <EmptyState
          icon="document-outline"
          title={t('pdf.unreadableTitle')}
          message={t('pdf.unreadableMessage')}
          action={{ label: t('common:tryAgain'), onPress: retryDownload }}
        />
      );
    }
    return <QueryStatus query={query} />;
  }

  const shareButton = file && (
    <IconButton icon="share-outline" label={t('pdf.share')} onPress={() => shareFile(file.path)} />
  );
  return (
    <ScreenFrame
      header={<StackHeader title={title} action={shareButton} />}
      footer={viewerStatus === 'loaded' && footer}
    >
      {file ? (
        <pdfViewer.View
          uri={file.uri}
          title={title}
          onLoad={() => setViewerStatus('loaded')}
          onError={() => setViewerStatus('failed')}
        />
      ) : (
        <Stack fill style={styles.status}>
          {renderStatus()}
        </Stack>
      )}
    </ScreenFrame>
  );
}

function DownloadProgress({ progress }: { progress: number }): ReactNode {
  const { t } = useTranslation('work');
  return (
    <Stack fill gap="lg" justify="center" style={styles.progress}>
      <Stack align="center">
        <IconCircle name="document-text-outline" size={56} />
        <Typography color="textSecondary" align="center">
          {t('pdf.downloading')}
        </Typography>
      </Stack>
      <ProgressBar label={t('pdf.downloading')} progress={progress} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  status: { padding: spacing.lg },
  progress: { width: '70%', alignSelf: 'center' },
});
