import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

/** A shortcut for sighted users. The screen also needs a visible button that deletes the row. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      childrenContainerStyle={styles.row}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          aria-hidden
          tabIndex={-1}
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
          style={styles.action}
        >
          <Icon name="trash-outline" color="danger" />
          <Typography variant="chip" color="danger">
            {t('delete')}
          </Typography>
        </Touchable>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  action: {
    alignItems: 'center',
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.dangerBackground,
  },
}));
