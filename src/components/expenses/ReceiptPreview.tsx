import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Receipt } from '@/screens/expenses/expenseFormValues';
import { radii } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

import { ReceiptImage } from './ReceiptImage';
import { ZoomView } from './ZoomView';

/** A cropped receipt that opens the whole, zoomable photo. */
export function ReceiptPreview({
  receipt,
  style,
}: {
  receipt: Receipt;
  style: ViewStyle;
}): ReactNode {
  const { t } = useTranslation('expenses');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('receipt.view')}
        onPress={() => setIsOpen(true)}
        style={[styles.frame, style]}
      >
        {/* The key loads a failed image again after a reconnect. */}
        <ReceiptImage key={`${receipt.path} ${isOnline}`} receipt={receipt} contentFit="cover" />
      </Touchable>
      <Sheet
        isFullHeight
        isVisible={isOpen}
        title={t('receipt.title')}
        onClose={() => setIsOpen(false)}
      >
        <ZoomView>
          <ReceiptImage receipt={receipt} contentFit="contain" />
        </ZoomView>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
}));
