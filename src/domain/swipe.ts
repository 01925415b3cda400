import type { DecisionAction } from './decision';

const HORIZONTAL_THRESHOLD_RATIO = 0.35;
const VERTICAL_THRESHOLD_RATIO = 0.25;
/** Points per second. */
const VELOCITY_THRESHOLD = 800;

export type SwipeDirection = 'left' | 'right' | 'up' | 'down';

export interface Size {
  width: number;
  height: number;
}

export interface Drag {
  translationX: number;
  translationY: number;
}

export interface DragRelease extends Drag {
  velocityX: number;
  velocityY: number;
  canceled: boolean;
}

export const SWIPE_DIRECTIONS: readonly SwipeDirection[] = ['right', 'left', 'up', 'down'];

export function getDragDirection({ translationX, translationY }: Drag): SwipeDirection {
  'worklet';
  if (Math.abs(translationX) >= Math.abs(translationY)) return translationX < 0 ? 'left' : 'right';
  return translationY < 0 ? 'up' : 'down';
}

/** 0 at rest, and above 1 once the drag has passed a distance threshold. */
export function getDragProgress({ translationX, translationY }: Drag, cardSize: Size): number {
  'worklet';
  return Math.max(
    Math.abs(translationX) / (cardSize.width * HORIZONTAL_THRESHOLD_RATIO),
    Math.abs(translationY) / (cardSize.height * VERTICAL_THRESHOLD_RATIO),
  );
}

export function getDirectionVector(direction: SwipeDirection): { x: number; y: number } {
  'worklet';
  return {
    x: Number(direction === 'right') - Number(direction === 'left'),
    y: Number(direction === 'down') - Number(direction === 'up'),
  };
}

/** Returns null when the card should spring back. */
export function resolveSwipeDirection(release: DragRelease, cardSize: Size): SwipeDirection | null {
  'worklet';
  if (release.canceled) return null;

  const direction = getDragDirection(release);
  const vector = getDirectionVector(direction);
  const forwardVelocity = release.velocityX * vector.x + release.velocityY * vector.y;
  if (forwardVelocity < -VELOCITY_THRESHOLD) return null;

  const isCommitted =
    forwardVelocity > VELOCITY_THRESHOLD || getDragProgress(release, cardSize) > 1;
  return isCommitted ? direction : null;
}

export function getDecisionAction(direction: SwipeDirection): DecisionAction {
  return direction === 'left' ? 'letGo' : 'keep';
}

/** Null when the direction leaves the favourite flag unchanged. */
export function getFavoriteValue(direction: SwipeDirection): boolean | null {
  if (direction === 'up') return true;
  return direction === 'down' ? false : null;
}
