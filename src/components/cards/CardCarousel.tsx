import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type NativeScrollEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { CardKind } from '@/api/generated';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/theme/metrics';

const KINDS: readonly CardKind[] = ['virtual', 'physical'];
// The proportions of an ISO/IEC 7810 ID-1 card.
const ASPECT_RATIO = 1.586;
const MAX_TILE_HEIGHT = 260;

interface CardCarouselProps {
  selectedKind: CardKind;
  onSelect: (kind: CardKind) => void;
  renderTile: (kind: CardKind) => ReactNode;
}

/** One tile per kind of card. A swipe, or a tap on the edge of the other tile, selects it. */
export function CardCarousel({ selectedKind, onSelect, renderTile }: CardCarouselProps): ReactNode {
  const { t } = useTranslation('cards');
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const width = windowWidth - spacing.lg - sizes.touchTarget;
  const minHeight = Math.min(width / ASPECT_RATIO, MAX_TILE_HEIGHT);
  const maxOffset = 2 * (width + spacing.lg) + spacing.md - windowWidth;

  function scrollToKind(kind: CardKind, { animated }: { animated: boolean }): void {
    scrollView.current?.scrollTo({ x: kind === 'virtual' ? 0 : maxOffset, animated });
  }

  /** Only the offset of the second tile depends on the layout. */
  function restoreOffset(): void {
    if (selectedKind === 'physical') {
      scrollToKind(selectedKind, { animated: false });
    }
  }

  function selectNearestTile({ nativeEvent }: { nativeEvent: NativeScrollEvent }): void {
    // A screen that is covered by another has no layout, and reports an offset of 0.
    if (isFocused) {
      onSelect(nativeEvent.contentOffset.x > maxOffset / 2 ? 'physical' : 'virtual');
    }
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      aria-label={t('carousel.label')}
      showsHorizontalScrollIndicator={false}
      pagingEnabled
      decelerationRate="fast"
      snapToInterval={maxOffset}
      scrollEventThrottle={32}
      onScroll={selectNearestTile}
      onContentSizeChange={restoreOffset}
      style={styles.carousel}
    >
      {KINDS.map((kind) => (
        <View key={kind} style={[styles.tile, styles[kind], { width, minHeight }]}>
          <View aria-hidden={kind !== selectedKind} style={styles.tile}>
            {renderTile(kind)}
          </View>
          {kind !== selectedKind && (
            <Touchable
              aria-label={t(`carousel.${kind}`)}
              onPress={() => scrollToKind(kind, { animated: !isMotionReduced })}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -spacing.lg },
  virtual: { marginLeft: spacing.lg },
  physical: { marginLeft: spacing.md, marginRight: spacing.lg },
  tile: { flexGrow: 1 },
});
