import type { FormikValues } from 'formik';
import type { ReactNode } from 'react';

import { StackHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Typography } from '@/components/ui/Typography';
import type { Form } from '@/hooks/useForm';

export interface CardFormTexts {
  title: string;
  message: string;
  submitLabel: string;
}

interface CardFormLayoutProps extends CardFormTexts {
  form: Pick<Form<FormikValues>, 'isSubmitting' | 'submitError' | 'submitForm'>;
  children: ReactNode;
}

/** The screen of a form whose submission asks for device authentication. */
export function CardFormLayout({
  title,
  message,
  submitLabel,
  form,
  children,
}: CardFormLayoutProps): ReactNode {
  return (
    <ScrollScreen
      header={<StackHeader title={title} leading="close" />}
      footer={
        <SubmitButton
          icon="finger-print"
          label={submitLabel}
          isLoading={form.isSubmitting}
          error={form.submitError}
          onPress={form.submitForm}
        />
      }
    >
      <Typography color="textSecondary">{message}</Typography>
      {children}
    </ScrollScreen>
  );
}
