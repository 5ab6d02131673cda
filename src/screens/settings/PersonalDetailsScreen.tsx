import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import type { User } from '@/api/generated';
import { useSession, useUpdateProfile } from '@/api/session.api';
import { CountryField } from '@/components/forms/CountryField';
import { Avatar } from '@/components/ui/Avatar';
import { DetailRow } from '@/components/ui/DetailRow';
import { DiscardPrompt } from '@/components/ui/DiscardPrompt';
import { QueryStatus } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Stack } from '@/components/ui/Stack';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { RowGroup } from '@/components/ui/Surface';
import { TextField } from '@/components/ui/TextField';
import { Typography } from '@/components/ui/Typography';
import { useForm } from '@/hooks/useForm';
import { showToast } from '@/store/toast.store';
import { formatMonth } from '@/utils/dates';

const MAX_NAME_LENGTH = 200;

export function PersonalDetailsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const session = useSession();
  if (!session.data) {
    return (
      <ScrollScreen header={t('profile.title')}>
        <QueryStatus query={session} />
      </ScrollScreen>
    );
  }
  return <PersonalDetailsForm user={session.data.user} />;
}

function PersonalDetailsForm({ user }: { user: User }): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const updateProfile = useUpdateProfile();
  const form = useForm({
    initialValues: { fullName: user.fullName, country: user.country },
    validationSchema: object({ fullName: string().trim().required(t('profile.nameRequired')) }),
    onSubmit: async ({ fullName, country }) => {
      await updateProfile.mutateAsync({ fullName, country: country || undefined });
      showToast(t('profile.saved'));
    },
  });
  const hasChanges =
    form.values.fullName.trim() !== user.fullName || form.values.country !== user.country;

  const footer = (
    <SubmitButton
      label={t('common:save')}
      isDisabled={!hasChanges}
      isLoading={form.isSubmitting}
      error={form.submitError}
      onPress={form.submitForm}
    />
  );
  return (
    <ScrollScreen header={t('profile.title')} footer={footer}>
      <Stack gap="sm" align="center">
        <Avatar name={user.fullName} size={80} />
        <Typography variant="caption" color="textSecondary" align="center">
          {t('profile.memberSince', { month: formatMonth(user.createdAt) })}
        </Typography>
      </Stack>
      <TextField
        {...form.bindField('fullName')}
        label={t('profile.fullName')}
        autoCapitalize="words"
        autoComplete="name"
        maxLength={MAX_NAME_LENGTH}
      />
      <CountryField {...form.bindField('country')} label={t('profile.country')} />
      <RowGroup>
        <DetailRow label={t('profile.email')} value={user.email} />
        <DetailRow label={t('profile.timeZone')} value={user.timeZone.replaceAll('_', ' ')} />
      </RowGroup>
      <Typography variant="caption" color="textSecondary">
        {t('profile.readOnlyNote')}
      </Typography>
      <DiscardPrompt hasUnsavedInput={hasChanges} />
    </ScrollScreen>
  );
}
