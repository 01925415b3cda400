import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { applyAlpha } from '../../design/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../design/layout';
import { useColor, useColors } from '../../design/theme';
import type { SwipeDirection } from '../../domain/swipe';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useAppDispatch } from '../../hooks/useStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { undoSwipe } from '../../store/swipeSession/swipeThunks';
import { DirectionIcon } from './DirectionIcon';
import { ACTIONS_BY_DIRECTION } from './swipeActions';
import type { DragFeedback } from './useCardMotion';

const LARGE_BUTTON_SIZE = 60;
const SMALL_BUTTON_SIZE = 50;
/** Below this the five labels would touch. They ignore the text size, unlike `useIsNarrow`. */
const MIN_LABELED_WINDOW_WIDTH = 360;

interface ControlProps {
  label: string;
  disabled: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Control({ label, disabled, onPress, children }: ControlProps): ReactNode {
  const isLabeled = useWindowDimensions().width >= MIN_LABELED_WINDOW_WIDTH;
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.control}>
      <View style={styles.circleSlot}>{children}</View>
      {isLabeled && (
        <AppText variant="controlLabel" color="textMuted" isCentered maxFontSizeMultiplier={1}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

interface DirectionCircleProps {
  direction: SwipeDirection;
  dragFeedback: SharedValue<DragFeedback>;
}

/** Lights up as the card is dragged in its direction. */
function DirectionCircle({ direction, dragFeedback }: DirectionCircleProps): ReactNode {
  const action = ACTIONS_BY_DIRECTION[direction];
  const color = useColor(action);
  const size =
    direction === 'left' || direction === 'right' ? LARGE_BUTTON_SIZE : SMALL_BUTTON_SIZE;
  const highlightStyle = useAnimatedStyle(() => {
    const feedback = dragFeedback.get();
    return { opacity: feedback.direction === direction ? Math.min(feedback.progress, 1) : 0 };
  });

  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: applyAlpha(color, 0.16) },
      ]}
    >
      <DirectionIcon direction={direction} color={action} size={size * 0.46} />
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.circle, { backgroundColor: color }, highlightStyle]}
      >
        <DirectionIcon direction={direction} color="onFill" size={size * 0.46} />
      </Animated.View>
    </View>
  );
}

interface SwipeControlsProps {
  canSwipe: boolean;
  canUndo: boolean;
  dragFeedback: SharedValue<DragFeedback>;
  onSwipe: (direction: SwipeDirection) => void;
}

export function SwipeControls({
  canSwipe,
  canUndo,
  dragFeedback,
  onSwipe,
}: SwipeControlsProps): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const colors = useColors();
  const paddingBottom = useBottomPadding();

  const renderSwipeControl = (direction: SwipeDirection): ReactNode => (
    <Control
      label={t(`swipe.${direction}`)}
      disabled={!canSwipe}
      onPress={() => onSwipe(direction)}
    >
      <DirectionCircle direction={direction} dragFeedback={dragFeedback} />
    </Control>
  );

  return (
    // A card that is dragged down fades out behind the labels.
    <LinearGradient
      colors={[applyAlpha(colors.background, 0), colors.background]}
      locations={[0, 0.45]}
      style={[styles.controls, { paddingBottom }]}
    >
      {renderSwipeControl('left')}
      {renderSwipeControl('down')}
      <Control label={t('swipe.undo')} disabled={!canUndo} onPress={() => dispatch(undoSwipe())}>
        <View style={[styles.circle, styles.undoCircle, { backgroundColor: colors.surfaceRaised }]}>
          <Icon name="arrow-undo" color="textMuted" />
        </View>
      </Control>
      {renderSwipeControl('up')}
      {renderSwipeControl('right')}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingTop: spacing.medium,
  },
  control: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: spacing.tiny, maxWidth: 80 },
  circleSlot: { height: LARGE_BUTTON_SIZE, justifyContent: 'center' },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  undoCircle: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
