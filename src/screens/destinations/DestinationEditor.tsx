import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { lazy } from 'yup';

import type { NewDestinationRequest, PayoutMethod } from '@/api/generated';
import { DiscardPrompt } from '@/components/ui/DiscardPrompt';
import { LinkButton } from '@/components/ui/LinkButton';
import { StackHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { RowGroup } from '@/components/ui/Surface';
import { PayoutMethodRow } from '@/components/withdrawals/PayoutMethodRow';
import { useForm } from '@/hooks/useForm';

import { DestinationFields } from './DestinationFields';
import {
  createDestinationSchema,
  type DestinationValues,
  toDestinationRequest,
} from './destinationValues';

interface DestinationEditorProps {
  title: string;
  method: PayoutMethod;
  initialValues: DestinationValues;
  onSave: (request: NewDestinationRequest) => Promise<void>;
  /** Offered until something is typed, because another type has other fields. */
  onChangeMethod?: () => void;
}

/** The form that adds or edits a destination. */
export function DestinationEditor({
  title,
  method,
  initialValues,
  onSave,
  onChangeMethod,
}: DestinationEditorProps): ReactNode {
  const { t } = useTranslation('withdrawals');
  const form = useForm({
    initialValues,
    validationSchema: lazy(createDestinationSchema),
    onSubmit: (values) => onSave(toDestinationRequest(values)),
  });
  return (
    <ScrollScreen
      header={<StackHeader title={title} leading="close" />}
      footer={
        <SubmitButton
          label={t('form.save')}
          isLoading={form.isSubmitting}
          error={form.submitError}
          onPress={form.submitForm}
        />
      }
    >
      <RowGroup>
        <PayoutMethodRow
          method={method}
          trailing={
            onChangeMethod &&
            !form.dirty && <LinkButton label={t('amount.change')} onPress={onChangeMethod} />
          }
        />
      </RowGroup>
      <DestinationFields form={form} method={method} />
      <DiscardPrompt hasUnsavedInput={form.dirty && !form.isSubmitting} />
    </ScrollScreen>
  );
}
