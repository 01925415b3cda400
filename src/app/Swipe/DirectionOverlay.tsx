import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { applyAlpha } from '../../design/colors';
import { radius, spacing } from '../../design/layout';
import { useColor } from '../../design/theme';
import {
  getDragDirection,
  getDragProgress,
  type Drag,
  type Size,
  type SwipeDirection,
} from '../../domain/swipe';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { DirectionIcon } from './DirectionIcon';
import { ACTIONS_BY_DIRECTION } from './swipeActions';

/** The label sits on the edge that stays on screen longest. */
const LABEL_ALIGNMENTS: Record<SwipeDirection, ViewStyle> = {
  left: { alignItems: 'flex-end' },
  right: { alignItems: 'flex-start' },
  up: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 96 },
  down: { alignItems: 'center' },
};

interface DirectionOverlayProps {
  direction: SwipeDirection;
  offset: DerivedValue<Drag>;
  cardSize: Size;
}

/** The colour and label of one action, fading in as the card moves its way. */
export function DirectionOverlay({
  direction,
  offset,
  cardSize,
}: DirectionOverlayProps): ReactNode {
  const { t } = useLocalization();
  const color = useColor(ACTIONS_BY_DIRECTION[direction]);
  const fadeStyle = useAnimatedStyle(() => {
    const drag = offset.get();
    const isActive = getDragDirection(drag) === direction;
    return { opacity: isActive ? Math.min(getDragProgress(drag, cardSize), 1) : 0 };
  });

  return (
    <Animated.View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        LABEL_ALIGNMENTS[direction],
        { backgroundColor: applyAlpha(color, 0.2) },
        fadeStyle,
      ]}
    >
      <View style={[styles.label, { backgroundColor: color }]}>
        <DirectionIcon direction={direction} color="onFill" size={22} />
        <AppText variant="section" color="onFill" isConstrained>
          {t(`swipe.${direction}`)}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { padding: spacing.extraLarge, pointerEvents: 'none' },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.medium,
    borderRadius: radius.pill,
  },
});
