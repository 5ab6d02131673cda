import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useColors } from '@/theme/useColors';

import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the control, so the switch itself only shows the state. */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const indicator = (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={value}
        disabled={isDisabled}
        thumbColor={colors.onBrand}
        trackColor={{ true: colors.progressFill, false: colors.switchTrack }}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}
