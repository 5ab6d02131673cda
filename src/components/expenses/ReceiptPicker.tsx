import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { ActionTile } from '@/components/ui/ActionTile';
import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { Row, Stack } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import { Typography } from '@/components/ui/Typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Receipt } from '@/screens/expenses/expenseFormValues';
import type { ReceiptCapture } from '@/screens/expenses/useReceiptCapture';
import { spacing } from '@/theme/metrics';

import { ReceiptPreview } from './ReceiptPreview';
import { ScanOverlay } from './ScanOverlay';

const THUMBNAIL_SIZE = { width: 72, height: 92 };

interface ReceiptPickerProps {
  receipt: Receipt | null;
  capture: ReceiptCapture;
}

export function ReceiptPicker({ receipt, capture }: ReceiptPickerProps): ReactNode {
  const { t } = useTranslation('expenses');
  const { pickerError, pickPhoto } = capture;
  return (
    <Stack gap="sm">
      {receipt ? (
        <AttachedReceipt receipt={receipt} capture={capture} />
      ) : (
        <>
          <Row gap="sm" align="stretch">
            <ActionTile
              icon="camera-outline"
              label={t('receipt.camera')}
              onPress={() => pickPhoto('camera')}
            />
            <ActionTile
              icon="images-outline"
              label={t('receipt.library')}
              onPress={() => pickPhoto('library')}
            />
          </Row>
          <Typography variant="caption" color="textSecondary" align="center">
            {t('receipt.prompt')}
          </Typography>
        </>
      )}
      {pickerError && <Notice tone="warning" message={t(`receipt.${pickerError}`)} />}
      {pickerError === 'cameraDenied' && (
        <Row wrap gap="xl" justify="center" style={styles.links}>
          <LinkButton label={t('receipt.useLibrary')} onPress={() => pickPhoto('library')} />
          <LinkButton label={t('receipt.openSettings')} onPress={() => Linking.openSettings()} />
        </Row>
      )}
    </Stack>
  );
}

function AttachedReceipt({
  receipt,
  capture,
}: ReceiptPickerProps & { receipt: Receipt }): ReactNode {
  const { t } = useTranslation('expenses');
  const isReading = capture.ocrStatus === 'reading';
  const title = t(isReading ? 'receipt.reading' : 'receipt.attached');
  const caption = t(`receipt.captions.${capture.ocrStatus}`);
  useAnnouncement(capture.ocrStatus === 'idle' ? undefined : `${title} ${caption}`);

  return (
    <Surface style={styles.card}>
      <Row>
        <View>
          <ReceiptPreview receipt={receipt} style={THUMBNAIL_SIZE} />
          {isReading && <ScanOverlay label={title} height={THUMBNAIL_SIZE.height} />}
        </View>
        <Stack fill gap="none">
          <Typography variant="bodyStrong">{title}</Typography>
          <Typography variant="caption" color="textSecondary">
            {caption}
          </Typography>
          <Row wrap gap="xl" style={styles.links}>
            {isReading ? (
              <LinkButton label={t('receipt.skip')} onPress={capture.skipReading} />
            ) : (
              <>
                <LinkButton
                  label={t('receipt.retake')}
                  onPress={() => capture.pickPhoto('camera')}
                />
                <LinkButton label={t('receipt.remove')} onPress={capture.removePhoto} />
              </>
            )}
          </Row>
        </Stack>
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  links: { rowGap: 0, marginBottom: -spacing.sm },
});
