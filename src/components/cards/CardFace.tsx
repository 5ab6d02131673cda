import { Ionicons } from '@react-native-vector-icons/ionicons';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import type { Card, CardDetails } from '@/api/generated';
import { FernMark, FernWatermark } from '@/components/ui/FernMark';
import { Row, Stack } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { cardColors } from '@/theme/cardColors';
import { radii, spacing, TRANSITION_MS } from '@/theme/metrics';

import { formatCardNumber, getCardColors, isActivated, STATE_ICONS } from './cardAppearance';

const DIAGONAL_FILL = {
  start: { x: 0, y: 0 },
  end: { x: 1, y: 1 },
  style: StyleSheet.absoluteFill,
};

interface CardFaceProps {
  card: Card;
  /** Shown in place of the masked number. */
  details?: CardDetails;
}

export function CardFace({ card, details }: CardFaceProps): ReactNode {
  const { t } = useTranslation(['cards', 'common']);
  const icon = STATE_ICONS[card.state];
  const colors = getCardColors(card);
  const primaryText = { color: colors.text };
  const secondaryText = { color: colors.textSecondary };
  const maskedLabel = t(card.last4 ? 'face.endingIn' : 'face.numberHidden', { last4: card.last4 });

  return (
    <FlippingFace isRevealed={details !== undefined}>
      <CardBackground card={card} />
      {icon ? (
        <Ionicons aria-hidden name={icon} size={190} color={colors.text} style={styles.watermark} />
      ) : (
        <FernWatermark size={290} right={-50} top={-40} />
      )}
      <Row justify="space-between">
        <Row gap="xs">
          {icon ? (
            <Ionicons aria-hidden name={icon} size={20} color={colors.text} />
          ) : (
            <FernMark size={26} />
          )}
          <Typography variant="heading" maxFontSizeMultiplier={1} style={primaryText}>
            {t('common:appName')}
          </Typography>
        </Row>
        <View style={[styles.state, { backgroundColor: colors.textSecondary }]}>
          <Typography
            variant="chip"
            maxFontSizeMultiplier={1.3}
            style={{ color: colors.gradient[1] }}
          >
            {t(`states.${card.state}`)}
          </Typography>
        </View>
      </Row>
      <Stack gap="sm">
        <Typography
          variant="name"
          aria-label={details ? [...details.number].join(' ') : maskedLabel}
          maxFontSizeMultiplier={1.3}
          style={[styles.number, primaryText]}
        >
          {formatCardNumber(details?.number ?? card.last4)}
        </Typography>
        {details && (
          <Row wrap>
            <Typography variant="captionStrong" style={primaryText}>
              {t('face.expiry', { expiry: details.expiry })}
            </Typography>
            <Typography variant="captionStrong" style={primaryText}>
              {t('face.securityCode', { code: details.securityCode })}
            </Typography>
          </Row>
        )}
        <Row justify="space-between">
          <Typography variant="caption" numberOfLines={1} style={secondaryText}>
            {card.holderName}
          </Typography>
          <Typography variant="captionStrong" style={[styles.kind, secondaryText]}>
            {t(`kinds.${card.kind}`)}
          </Typography>
        </Row>
      </Stack>
    </FlippingFace>
  );
}

/** Turns the card into view when `isRevealed` changes. The details themselves change at once. */
function FlippingFace({
  isRevealed,
  children,
}: PropsWithChildren<{ isRevealed: boolean }>): ReactNode {
  const targetDegrees = isRevealed ? 90 : 0;
  const degrees = useDerivedValue(() => withTiming(targetDegrees, { duration: TRANSITION_MS }));
  const flipStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: 1000 }, { rotateY: `${degrees.get() - targetDegrees}deg` }],
  }));

  return <Animated.View style={[styles.face, flipStyle]}>{children}</Animated.View>;
}

/** The card's gradient, under a frozen one that fades in and out. */
function CardBackground({ card }: { card: Card }): ReactNode {
  const targetOpacity = card.state === 'frozen' ? 1 : 0;
  const frozenStyle = useAnimatedStyle(() => ({
    opacity: withTiming(targetOpacity, { duration: TRANSITION_MS }),
  }));
  const { gradient } = cardColors[isActivated(card) ? card.kind : 'unactivated'];
  return (
    <>
      <LinearGradient {...DIAGONAL_FILL} colors={gradient} />
      <Animated.View style={[StyleSheet.absoluteFill, frozenStyle]}>
        <LinearGradient {...DIAGONAL_FILL} colors={cardColors.frozen.gradient} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    overflow: 'hidden',
    padding: spacing.lg + spacing.xs,
    borderRadius: radii.featureCard,
  },
  watermark: { position: 'absolute', right: -30, top: 24, opacity: 0.12 },
  number: { letterSpacing: 1.2 },
  state: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.pill },
  kind: { flexShrink: 0 },
});
