import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { Stack } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme/metrics';
import { typography } from '@/theme/typography';
import { useColors, useThemeName } from '@/theme/useColors';

const DOLLAR_SIGN = '$';
const MAX_LENGTH_AT_FULL_SIZE = 7;

interface AmountInputProps {
  value: string;
  onChange: (value: string) => void;
  hint: string;
  error?: string;
}

export function AmountInput({ value, onChange, hint, error }: AmountInputProps): ReactNode {
  const { t } = useTranslation('withdrawals');
  const colors = useColors();
  const themeName = useThemeName();
  const { fontFamily, fontSize } =
    typography[value.length > MAX_LENGTH_AT_FULL_SIZE ? 'amountLarge' : 'amountInput'];
  useAnnouncement(error);
  return (
    <Stack gap="xs" style={styles.container}>
      <TextInput
        autoFocus
        aria-label={t('amount.label')}
        value={value && DOLLAR_SIGN + value}
        onChangeText={(text) => onChange(text.replace(/^\$+/, ''))}
        placeholder={`${DOLLAR_SIGN}0`}
        placeholderTextColor={colors.textSecondary}
        inputMode="decimal"
        keyboardAppearance={themeName}
        allowFontScaling={false}
        style={[styles.input, { fontFamily, fontSize, color: error ? colors.danger : colors.text }]}
      />
      <Typography
        role={error ? 'alert' : undefined}
        color={error ? 'danger' : 'textSecondary'}
        align="center"
      >
        {error ?? hint}
      </Typography>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.md },
  input: { height: typography.amountInput.lineHeight, padding: 0, textAlign: 'center' },
});
