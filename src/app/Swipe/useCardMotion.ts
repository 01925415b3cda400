import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useDerivedValue,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  getDirectionVector,
  getDragDirection,
  getDragProgress,
  resolveSwipeDirection,
  type Drag,
  type Size,
  type SwipeDirection,
} from '../../domain/swipe';
import { useHaptics } from '../../hooks/useHaptics';

/** Critically damped, so the card gathers speed from rest, and a flick keeps its own. */
const EXIT_SPRING = { mass: 1, stiffness: 144, damping: 24, overshootClamping: true };
/** A flick carries the card on for this many seconds at its velocity. */
const EXIT_PROJECTION_SECONDS = 0.15;
const RETURN_SPRING = { mass: 1, stiffness: 260, damping: 26 };
/** Enough to clear the window when the card is rotated. */
const EXIT_WIDTH_RATIO = 1.5;
const REJECTION_OFFSET = -24;

/** `swiped` is the last swiped card. It waits off screen, so that undo can fly it back. */
export type CardPosition = 'swiped' | 'top' | 'next';

export interface DragFeedback {
  direction: SwipeDirection;
  /** 0 at rest, above 1 past the threshold. */
  progress: number;
}

export const NO_DRAG_FEEDBACK: DragFeedback = { direction: 'right', progress: 0 };

interface CardMotionOptions {
  position: CardPosition;
  cardSize: Size;
  canLetGo: boolean;
  /** Follows the finger, for the buttons below the stack. */
  dragFeedback: SharedValue<DragFeedback>;
  onSwipe: (direction: SwipeDirection) => void;
}

interface CardMotion {
  panGesture: PanGesture;
  offset: DerivedValue<Drag>;
  commitSwipe: (direction: SwipeDirection) => void;
}

function springToRest(offsetX: SharedValue<number>, offsetY: SharedValue<number>): void {
  'worklet';
  offsetX.set(withSpring(0, RETURN_SPRING));
  offsetY.set(withSpring(0, RETURN_SPRING));
}

function startExitSpring(offset: SharedValue<number>, distance: number, velocity: number): void {
  'worklet';
  const target = offset.get() + distance + velocity * EXIT_PROJECTION_SECONDS;
  offset.set(withSpring(target, { ...EXIT_SPRING, velocity }));
}

/** Moves one card on the UI thread. React hears of a drag only when it becomes a swipe. */
export function useCardMotion(options: CardMotionOptions): CardMotion {
  const { position, cardSize, canLetGo, dragFeedback, onSwipe } = options;
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const playHaptic = useHaptics();
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const isExiting = useSharedValue(false);
  const offset = useDerivedValue(() => ({
    translationX: offsetX.get(),
    translationY: offsetY.get(),
  }));

  // Undo makes a swiped card the top card again.
  useEffect(() => {
    if (position !== 'top' || !isExiting.get()) return;
    isExiting.set(false);
    springToRest(offsetX, offsetY);
  }, [position, isExiting, offsetX, offsetY]);

  function commitSwipe(direction: SwipeDirection, velocityX = 0, velocityY = 0): void {
    'worklet';
    if (isExiting.get()) return;
    if (direction === 'left' && !canLetGo) {
      // A button press has not moved the card, so it needs a movement to spring back from.
      const rejection = withTiming(Math.min(offsetX.get(), REJECTION_OFFSET), { duration: 80 });
      offsetX.set(withSequence(rejection, withSpring(0, RETURN_SPRING)));
      offsetY.set(withSpring(0, RETURN_SPRING));
      return;
    }
    isExiting.set(true);
    const { x, y } = getDirectionVector(direction);
    startExitSpring(offsetX, x * windowWidth * EXIT_WIDTH_RATIO, velocityX);
    startExitSpring(offsetY, y * windowHeight, velocityY);
    scheduleOnRN(onSwipe, direction);
  }

  const panGesture = usePanGesture({
    testID: `${position}CardPan`,
    enabled: position === 'top',
    onUpdate: (drag) => {
      'worklet';
      if (isExiting.get()) return;
      offsetX.set(drag.translationX);
      offsetY.set(drag.translationY);
      const progress = getDragProgress(drag, cardSize);
      if (progress > 1 && dragFeedback.get().progress <= 1) scheduleOnRN(playHaptic, 'threshold');
      dragFeedback.set({ direction: getDragDirection(drag), progress });
    },
    onDeactivate: (release) => {
      'worklet';
      dragFeedback.set(NO_DRAG_FEEDBACK);
      const direction = resolveSwipeDirection(release, cardSize);
      if (direction) commitSwipe(direction, release.velocityX, release.velocityY);
      else if (!isExiting.get()) springToRest(offsetX, offsetY);
    },
  });

  return { panGesture, offset, commitSwipe };
}
