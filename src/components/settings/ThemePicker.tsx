import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UserThemePref } from '@/api/generated';
import { useUpdateProfile } from '@/api/session.api';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { setThemePref, usePreferencesStore } from '@/store/preferences.store';

export function ThemePicker(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'theme' });
  const selectedThemePref = usePreferencesStore((state) => state.themePref);
  const { mutate: updateProfile } = useUpdateProfile();

  // The phone owns the theme, so it also changes offline. The profile only seeds the next sign-in.
  function changeTheme(themePref: UserThemePref): void {
    setThemePref(themePref);
    updateProfile({ themePref });
  }

  return (
    <SegmentedControl
      label={t('title')}
      options={Object.values(UserThemePref).map((value) => ({ value, label: t(value) }))}
      value={selectedThemePref}
      onChange={changeTheme}
    />
  );
}
