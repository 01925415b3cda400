import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getDirectionVector, type Drag, type SwipeDirection } from '../../src/domain/swipe';
import { flushUpdates } from './timers';

/** No layout runs in Jest, so a card keeps the size of the window. */
const CARD_SIZE = Dimensions.get('window');
const SWIPE_DISTANCE_RATIO = 0.5;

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

/** Drags the top card and releases it. The animation that follows is still running afterwards. */
export async function dragCard(
  direction: SwipeDirection,
  distanceRatio: number,
  { velocity = 0, endState = State.END }: DragOptions = {},
): Promise<void> {
  const { x, y } = getDirectionVector(direction);
  const drag = createDrag(direction, distanceRatio);
  await act(() =>
    fireGestureHandler(getByGestureTestId('topCardPan'), [
      { state: State.BEGAN, ...createDrag(direction, 0) },
      { state: State.ACTIVE, ...createDrag(direction, 0) },
      { state: State.ACTIVE, ...createDrag(direction, distanceRatio / 2) },
      { state: State.ACTIVE, ...drag },
      { state: endState, ...drag, velocityX: x * velocity, velocityY: y * velocity },
    ]),
  );
  await flushUpdates();
}

/** Drags one card past the threshold for each of `directions`. */
export async function swipe(...directions: SwipeDirection[]): Promise<void> {
  for (const direction of directions) await dragCard(direction, SWIPE_DISTANCE_RATIO);
}
