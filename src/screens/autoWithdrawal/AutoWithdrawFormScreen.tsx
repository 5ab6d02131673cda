import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveAutoWithdrawal } from '@/api/autoWithdrawal.api';
import { type AutoWithdrawal, AutoWithdrawalTermsRequestMode } from '@/api/generated';
import { DestinationField } from '@/components/autoWithdrawal/DestinationField';
import { PaySplitPreview } from '@/components/autoWithdrawal/PaySplitPreview';
import { PremiumNotice } from '@/components/autoWithdrawal/PremiumNotice';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { DiscardPrompt } from '@/components/ui/DiscardPrompt';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Row } from '@/components/ui/Stack';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { Typography } from '@/components/ui/Typography';
import { type FieldBinding, useForm } from '@/hooks/useForm';
import { formatRoundCents } from '@/utils/money';

import { createRuleSchema, estimateSentCents, toRuleValues, toTermsRequest } from './ruleForm';

const SUGGESTED_PERCENTAGES = ['25', '50', '75', '90'];

export function AutoWithdrawFormScreen({
  route,
}: StaticScreenProps<{ autoWithdrawal: AutoWithdrawal }>): ReactNode {
  const { t } = useTranslation('autoWithdrawal');
  const navigation = useNavigation();
  const { rule, minimumCents, lastPayCents, nextPremiumCents } = route.params.autoWithdrawal;
  const saveRule = useSaveAutoWithdrawal();
  const form = useForm({
    initialValues: toRuleValues(rule),
    validationSchema: createRuleSchema(minimumCents),
    onSubmit: async (values) => {
      await saveRule.mutateAsync(toTermsRequest(values));
      // The worker may have closed the form during the request.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
  const sentCents = estimateSentCents(form.values, lastPayCents ?? 0, minimumCents);

  return (
    <ScrollScreen
      header={
        <StackHeader title={t(rule ? 'form.changeTitle' : 'form.newTitle')} leading="close" />
      }
      footer={
        <SubmitButton
          icon="finger-print"
          label={t(rule ? 'form.save' : 'form.turnOn')}
          error={form.submitError}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <DestinationField {...form.bindField('destinationId')} amountCents={sentCents} />
      <SectionHeader title={t('form.amount')} />
      <SegmentedControl
        label={t('form.amount')}
        options={Object.values(AutoWithdrawalTermsRequestMode).map((value) => ({
          value,
          label: t(`form.modes.${value}`),
        }))}
        value={form.values.mode}
        onChange={form.bindField('mode').onChange}
      />
      {form.values.mode === 'percentage' && <PercentageField {...form.bindField('percentage')} />}
      {form.values.mode === 'fixed' && (
        <TextField
          {...form.bindField('fixedAmount')}
          label={t('form.fixedAmount')}
          hint={t('form.fixedAmountHint')}
          inputMode="decimal"
          autoComplete="off"
        />
      )}
      {lastPayCents ? <PaySplitPreview payCents={lastPayCents} sentCents={sentCents} /> : null}
      <PremiumNotice premiumCents={nextPremiumCents} />
      <Typography variant="caption" color="textSecondary">
        {t('form.terms', { minimum: formatRoundCents(minimumCents) })}
      </Typography>
      <DiscardPrompt hasUnsavedInput={form.dirty && !form.isSubmitting} />
    </ScrollScreen>
  );
}

function PercentageField(field: FieldBinding): ReactNode {
  const { t } = useTranslation('autoWithdrawal');
  return (
    <>
      <TextField {...field} label={t('form.percentage')} inputMode="numeric" autoComplete="off" />
      <Row wrap gap="sm">
        {SUGGESTED_PERCENTAGES.map((percentage) => (
          <ChoiceChip
            key={percentage}
            label={`${percentage}%`}
            isSelected={field.value === percentage}
            onPress={() => field.onChange(percentage)}
          />
        ))}
      </Row>
    </>
  );
}
