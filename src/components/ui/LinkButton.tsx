import type { ReactNode } from 'react';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  color?: 'link' | 'danger';
}

export function LinkButton({ label, onPress, color = 'link' }: LinkButtonProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={{ maxWidth: '100%' }}>
      <Typography variant="bodyStrong" color={color} align="center">
        {label}
      </Typography>
    </Touchable>
  );
}
