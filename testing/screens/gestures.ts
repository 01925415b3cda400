import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getDirectionVector, type Drag, type SwipeDirection } from '../../src/domain/swipe';
import { flushUpdates } from './timers';
import { WINDOW } from './window';

/** No layout runs in Jest, so a card or page keeps the size of the window. */
const CARD_SIZE = WINDOW;
const SWIPE_DISTANCE_RATIO = 0.5;
const PAGING_DISTANCE_RATIO = 0.8;

interface DragOptions {
  /** Points per second at the release, along the drag. */
  velocity?: number;
  endState?: State;
}

/** `distanceRatio` is the travel as a share of the card's width or height. */
export function createDrag(direction: SwipeDirection, distanceRatio: number): Drag {
  const { x, y } = getDirectionVector(direction);
  return {
    translationX: x * CARD_SIZE.width * distanceRatio,
    translationY: y * CARD_SIZE.height * distanceRatio,
  };
}

/** The animation that follows the release is still running afterwards. */
async function firePan(
  gestureTestId: string,
  direction: SwipeDirection,
  distanceRatio: number,
  { velocity = 0, endState = State.END }: DragOptions = {},
): Promise<void> {
  const { x, y } = getDirectionVector(direction);
  const drag = createDrag(direction, distanceRatio);
  await act(() =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { state: State.BEGAN, ...createDrag(direction, 0) },
      { state: State.ACTIVE, ...createDrag(direction, 0) },
      { state: State.ACTIVE, ...createDrag(direction, distanceRatio / 2) },
      { state: State.ACTIVE, ...drag },
      { state: endState, ...drag, velocityX: x * velocity, velocityY: y * velocity },
    ]),
  );
  await flushUpdates();
}

export function dragCard(
  direction: SwipeDirection,
  distanceRatio: number,
  options?: DragOptions,
): Promise<void> {
  return firePan('topCardPan', direction, distanceRatio, options);
}

/** Drags the full view most of the way to the neighbouring page. */
export function dragPage(direction: 'left' | 'right', options?: DragOptions): Promise<void> {
  return firePan('pagerPan', direction, PAGING_DISTANCE_RATIO, options);
}

/** Drags one card past the threshold for each of `directions`. */
export async function swipe(...directions: SwipeDirection[]): Promise<void> {
  for (const direction of directions) await dragCard(direction, SWIPE_DISTANCE_RATIO);
}
