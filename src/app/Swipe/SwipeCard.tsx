import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { radius } from '../../design/layout';
import { createThemedStyles } from '../../design/theme';
import type { Asset } from '../../domain/asset';
import { SWIPE_DIRECTIONS, type Size, type SwipeDirection } from '../../domain/swipe';
import { useHaptics } from '../../hooks/useHaptics';
import { useImageLoadStatus } from '../../hooks/useImageLoadStatus';
import { useAppDispatch } from '../../hooks/useStore';
import { swipeCard } from '../../store/swipeSession/swipeThunks';
import { CardCaption } from './CardCaption';
import { CardContent } from './CardContent';
import { DirectionOverlay } from './DirectionOverlay';
import { ACTIONS_BY_DIRECTION } from './swipeActions';
import { useCardMotion, type CardPosition, type DragFeedback } from './useCardMotion';

const NEXT_CARD_SCALE = 0.95;
const NEXT_CARD_SCRIM_OPACITY = 0.45;
const DEPTH_TIMING = { duration: 220, easing: Easing.out(Easing.quad) };
/** The rotation after a drag of one card width. */
const ROTATION_DEGREES = 16;

export interface SwipeCardHandle {
  commitSwipe: (direction: SwipeDirection) => void;
}

interface SwipeCardProps {
  asset: Asset;
  position: CardPosition;
  cardSize: Size;
  showsSize: boolean;
  dragFeedback: SharedValue<DragFeedback>;
  onShowMenu: (asset: Asset) => void;
  ref?: Ref<SwipeCardHandle>;
}

/** Owns its gesture, so a decision always belongs to the asset on the card that moved. */
export function SwipeCard(props: SwipeCardProps): ReactNode {
  const { asset, position, cardSize, showsSize, dragFeedback, onShowMenu, ref } = props;
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const imageLoad = useImageLoadStatus();
  const rotationDegrees = useReducedMotion() ? 0 : ROTATION_DEGREES;

  function handleSwipe(direction: SwipeDirection): void {
    playHaptic(ACTIONS_BY_DIRECTION[direction]);
    dispatch(swipeCard(asset.id, direction));
  }

  const { panGesture, offset, commitSwipe } = useCardMotion({
    position,
    cardSize,
    // No photo is let go unseen.
    canLetGo: imageLoad.status !== 'loading',
    dragFeedback,
    onSwipe: handleSwipe,
  });
  useImperativeHandle(ref, () => ({ commitSwipe }));

  // 1 behind the top card, and 0 on top.
  const depth = useDerivedValue(() => withTiming(position === 'next' ? 1 : 0, DEPTH_TIMING));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: depth.get() * NEXT_CARD_SCRIM_OPACITY }));
  const motionStyle = useAnimatedStyle(() => {
    const { translationX, translationY } = offset.get();
    return {
      transform: [
        { translateX: translationX },
        { translateY: translationY },
        { rotate: `${(translationX / cardSize.width) * rotationDegrees}deg` },
        { scale: interpolate(depth.get(), [0, 1], [1, NEXT_CARD_SCALE]) },
      ],
    };
  });

  const isTop = position === 'top';
  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View
        testID={`${position}Card`}
        aria-hidden={!isTop}
        style={[StyleSheet.absoluteFill, styles.card, !isTop && styles.inactive, motionStyle]}
      >
        <CardContent
          asset={asset}
          position={position}
          imageLoad={imageLoad}
          showsSize={showsSize}
          onSwipe={commitSwipe}
        />
        <CardCaption asset={asset} onShowMenu={() => onShowMenu(asset)} />
        {SWIPE_DIRECTIONS.map((direction) => (
          <DirectionOverlay
            key={direction}
            direction={direction}
            offset={offset}
            cardSize={cardSize}
          />
        ))}
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radius.photoCard, overflow: 'hidden', backgroundColor: colors.surface },
  scrim: { backgroundColor: colors.background, pointerEvents: 'none' },
  inactive: { pointerEvents: 'none' },
}));
