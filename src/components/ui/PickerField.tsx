import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme/metrics';
import { inputTextStyle } from '@/theme/typography';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface PickerFieldProps extends FieldProps {
  text: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a TextField and opens a picker. */
export function PickerField({
  label,
  text,
  icon = 'chevron-down',
  onPress,
  ...frameProps
}: PickerFieldProps): ReactNode {
  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={text ? `${label}: ${text}` : label}
        onPress={openPicker}
        style={styles.control}
      >
        <Stack fill gap="none">
          <Typography variant={text ? 'label' : 'body'} color="textSecondary">
            {label}
          </Typography>
          {text ? <Typography style={inputTextStyle}>{text}</Typography> : null}
        </Stack>
        <Icon name={icon} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: sizes.inputContent,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
