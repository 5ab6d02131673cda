import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Stack } from '@/components/ui/Stack';
import { Surface } from '@/components/ui/Surface';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { Tone } from '@/theme/colors';

export interface SummaryTileProps {
  icon: IconName;
  label: string;
  value: string;
  caption: string;
  /** Marks a tile that needs attention. */
  tone?: Tone;
  onPress: () => void;
}

/** One of the equally wide tiles on the Work tab. */
export function SummaryTile({
  icon,
  label,
  value,
  caption,
  tone,
  onPress,
}: SummaryTileProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.fill}>
      <Surface style={styles.fill}>
        <IconCircle name={icon} tone={tone} />
        <Stack gap="none">
          <Typography variant="caption" color="textSecondary">
            {label}
          </Typography>
          <Typography variant="name">{value}</Typography>
          <Typography variant="caption" color={tone ?? 'textSecondary'}>
            {caption}
          </Typography>
        </Stack>
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
