import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Stack } from './Stack';
import { SubmitButton } from './SubmitButton';
import { Typography } from './Typography';

interface ConfirmationSheetProps extends Omit<SheetProps, 'isFullHeight'> {
  /** Names the consequence. `children` can add a summary below it. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** The write that `onConfirm` starts, if it needs the server. */
  mutation?: { isPending: boolean; error: unknown };
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  mutation,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirmProps = {
    label: confirmLabel,
    variant: isDestructive ? 'danger' : 'primary',
    onPress: onConfirm,
  } as const;
  return (
    <Sheet {...sheetProps}>
      <Typography color="textSecondary">{message}</Typography>
      {children}
      <Stack gap="sm">
        {mutation ? (
          <SubmitButton {...confirmProps} isLoading={mutation.isPending} error={mutation.error} />
        ) : (
          <Button {...confirmProps} />
        )}
        <Button
          variant="secondary"
          label={cancelLabel ?? t('cancel')}
          onPress={sheetProps.onClose}
        />
      </Stack>
    </Sheet>
  );
}
