import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { radii, sizes, spacing } from '@/theme/metrics';
import { inputTextStyle } from '@/theme/typography';
import { createThemedStyles, useColors, useThemeName } from '@/theme/useColors';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const themeName = useThemeName();
  return (
    <Row gap="sm" style={styles.field}>
      <Icon name="search-outline" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance={themeName}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  input: {
    ...inputTextStyle,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    color: colors.text,
  },
}));
