import { resolveSwipeDirection, type DragRelease, type SwipeDirection } from '../swipe';

/** The distance thresholds of this card are 140 pt horizontally and 150 pt vertically. */
const CARD_SIZE = { width: 400, height: 600 };

function resolveRelease(release: Partial<DragRelease>): SwipeDirection | null {
  return resolveSwipeDirection(
    { translationX: 0, translationY: 0, velocityX: 0, velocityY: 0, canceled: false, ...release },
    CARD_SIZE,
  );
}

describe.each([
  { direction: 'right', x: 1, y: 0, threshold: 140 },
  { direction: 'left', x: -1, y: 0, threshold: 140 },
  { direction: 'up', x: 0, y: -1, threshold: 150 },
  { direction: 'down', x: 0, y: 1, threshold: 150 },
])('a drag $direction', ({ direction, x, y, threshold }) => {
  function createRelease(distance: number, velocity: number): Partial<DragRelease> {
    return {
      translationX: x * distance,
      translationY: y * distance,
      velocityX: x * velocity,
      velocityY: y * velocity,
    };
  }

  it('commits past the distance threshold', () => {
    expect(resolveRelease(createRelease(threshold + 1, 0))).toBe(direction);
  });

  it('springs back at exactly the distance threshold', () => {
    expect(resolveRelease(createRelease(threshold, 0))).toBeNull();
  });

  it('commits above 800 pt/s', () => {
    expect(resolveRelease(createRelease(20, 801))).toBe(direction);
  });

  it('springs back at exactly 800 pt/s', () => {
    expect(resolveRelease(createRelease(20, 800))).toBeNull();
  });

  it('springs back on a flick against the drag', () => {
    expect(resolveRelease(createRelease(threshold + 50, -801))).toBeNull();
  });

  it('springs back when the system cancels it', () => {
    expect(resolveRelease({ ...createRelease(threshold + 50, 2000), canceled: true })).toBeNull();
  });
});

it.each([
  [-200, 180, 'left'],
  [-180, -200, 'up'],
])('resolves a diagonal drag of (%i, %i) to the dominant axis', (x, y, expectedDirection) => {
  expect(resolveRelease({ translationX: x, translationY: y })).toBe(expectedDirection);
});

it('ignores velocity across the drag direction', () => {
  expect(resolveRelease({ translationX: -20, velocityY: 2000 })).toBeNull();
});
