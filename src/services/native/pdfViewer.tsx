import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';

import { StatusChip } from '@/components/ui/StatusChip';
import type { PdfViewerService, PdfViewProps } from '@/services/pdfViewer';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

const FIT_WIDTH = 0;

function NativePdfView({ uri, title, onLoad, onError }: PdfViewProps): ReactNode {
  const { t } = useTranslation('work');
  const styles = useStyles();
  const [position, setPosition] = useState({ pageNumber: 1, pageCount: 1 });
  return (
    <View aria-label={title} style={styles.viewer}>
      <Pdf
        source={{ uri }}
        trustAllCerts={false}
        fitPolicy={FIT_WIDTH}
        onLoadComplete={() => onLoad?.()}
        onPageChanged={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
        onError={onError}
        style={styles.viewer}
      />
      {position.pageCount > 1 && (
        <View style={styles.position}>
          <StatusChip tone="neutral" label={t('pdf.position', position)} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.background },
  position: { position: 'absolute', top: spacing.md, right: spacing.md, pointerEvents: 'none' },
}));

export const nativePdfViewerService: PdfViewerService = { View: NativePdfView };
