import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetCardLimit } from '@/api/cards.api';
import type { Card } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { Typography } from '@/components/ui/Typography';
import { useForm } from '@/hooks/useForm';
import { showToast } from '@/store/toast.store';
import { formatCents, toDollarInput, USD } from '@/utils/money';
import { parseAmount } from '@/utils/parseAmount';

export function CardLimitSheet({ card, onClose }: { card: Card; onClose: () => void }): ReactNode {
  const { t } = useTranslation('cards');
  const setLimit = useSetCardLimit(card.id);
  const isRemoving = setLimit.isPending && setLimit.variables.limitMonthlyCents === null;
  const currentCents = card.limitMonthlyCents;

  function saveLimit(limitMonthlyCents: number | null): void {
    setLimit.mutate(
      { limitMonthlyCents },
      {
        onSuccess: () => {
          showToast(t(limitMonthlyCents === null ? 'limit.removed' : 'limit.saved'));
          onClose();
        },
      },
    );
  }

  const form = useForm({
    initialValues: {
      amount: currentCents === null ? '' : toDollarInput(currentCents),
    },
    validate: ({ amount }) => {
      const { error } = parseAmount(amount, USD);
      return error ? { amount: error } : {};
    },
    onSubmit: ({ amount }) => {
      const { amountMinor } = parseAmount(amount, USD);
      if (amountMinor !== undefined) {
        saveLimit(amountMinor);
      }
    },
  });

  return (
    <Sheet isVisible title={t('limit.title')} onClose={onClose}>
      <Typography color="textSecondary">{t('limit.message')}</Typography>
      <TextField
        label={t('limit.field')}
        hint={t('limit.hint', { amount: formatCents(card.spentThisMonthCents) })}
        inputMode="decimal"
        onSubmitEditing={form.submitForm}
        {...form.bindField('amount')}
      />
      <Stack gap="sm">
        <SubmitButton
          label={t('limit.save')}
          isLoading={setLimit.isPending && !isRemoving}
          isDisabled={isRemoving}
          error={setLimit.error}
          onPress={form.submitForm}
        />
        {currentCents !== null && (
          <Button
            variant="secondary"
            label={t('limit.remove')}
            isLoading={isRemoving}
            isDisabled={setLimit.isPending}
            onPress={() => saveLimit(null)}
          />
        )}
      </Stack>
    </Sheet>
  );
}
