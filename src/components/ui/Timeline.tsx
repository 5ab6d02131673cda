import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Surface } from './Surface';
import { Typography } from './Typography';

export interface TimelineEntry {
  title: string;
  caption?: string;
  state: 'done' | 'current' | 'upcoming' | 'failed';
}

const MARKERS: Record<TimelineEntry['state'], { name: IconName; color: ColorName }> = {
  done: { name: 'checkmark-circle', color: 'progressFill' },
  current: { name: 'radio-button-on', color: 'progressFill' },
  upcoming: { name: 'ellipse-outline', color: 'textSecondary' },
  failed: { name: 'close-circle', color: 'danger' },
};

export function Timeline({ entries }: { entries: readonly TimelineEntry[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Surface gap="none">
      {entries.map(({ title, caption = '', state }, index) => {
        const isLast = index === entries.length - 1;
        return (
          <Row
            key={index}
            accessible
            role="group"
            aria-label={`${t(`timeline.${state}`)}: ${title}. ${caption}`}
            align="stretch"
          >
            <Stack gap="none" align="center">
              <Icon {...MARKERS[state]} size={22} />
              {!isLast && (
                <View style={[styles.connector, state === 'done' && styles.doneConnector]} />
              )}
            </Stack>
            <Stack fill gap="none" style={!isLast && styles.spacedEntry}>
              <Typography variant="bodyStrong">{title}</Typography>
              {caption ? (
                <Typography variant="caption" color="textSecondary">
                  {caption}
                </Typography>
              ) : null}
            </Stack>
          </Row>
        );
      })}
    </Surface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  doneConnector: { backgroundColor: colors.progressFill },
  spacedEntry: { paddingBottom: spacing.lg },
}));
