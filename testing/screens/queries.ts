import { screen, within } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';

export type Name = string | RegExp;

const IMAGE_TEST_ID_PREFIX = /^image:/;
const ASSET_LABEL = /^(Photo|Video), /;

export function getButton(name: Name): TestInstance {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name): TestInstance | null {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: Name): TestInstance {
  return screen.getByRole('heading', { name });
}

export function queryHeading(name: Name): TestInstance | null {
  return screen.queryByRole('heading', { name });
}

/** React Navigation gives a tab the role `button` on iOS. */
export function getTab(name: Name): TestInstance {
  return screen.getByRole(/^(button|tab)$/, { name });
}

/** The figure of Home, Stats or "Deck finished" that reads `label`, such as `Swiped: 1`. */
export function getStat(label: Name): TestInstance {
  return screen.getByRole('group', { name: label });
}

/** Like the queries, this reads a no-break space as a space. */
export function getLabels(elements: readonly TestInstance[]): string[] {
  return elements.map(({ props }) =>
    (props.accessibilityLabel ?? props['aria-label']).replace(/\s/g, ' '),
  );
}

/** The ids of the photos drawn inside `container`, each once, in tree order. */
export function getImageIds(container: TestInstance = screen.container): string[] {
  const assetIds = within(container)
    .queryAllByTestId(IMAGE_TEST_ID_PREFIX, { includeHiddenElements: true })
    .map((image): string => image.props.testID.replace(IMAGE_TEST_ID_PREFIX, ''));
  return [...new Set(assetIds)];
}

export function getTopCard(): TestInstance {
  return screen.getByTestId('topCard');
}

/** The element of the top card that a screen reader focuses. */
export function getTopCardImage(): TestInstance {
  return within(getTopCard()).getByRole('img');
}

export function getTopCardId(): string {
  const [assetId] = getImageIds(getTopCard());
  if (assetId === undefined) throw new Error('The top card shows no photo.');
  return assetId;
}

/** Under Jest, Reanimated writes the current frame of an animated style to this prop. */
export function getTopCardTransform(): unknown {
  return getTopCard().props.jestAnimatedStyle.value.transform;
}

function getTiles(): TestInstance[] {
  return screen.queryAllByRole(/^(button|checkbox)$/, { name: ASSET_LABEL });
}

/** The ids of the photos in the visible grid, in order. */
export function getTileIds(): string[] {
  return getTiles().flatMap((tile) => getImageIds(tile));
}

export function getTile(assetId: string): TestInstance {
  const tile = getTiles().find((candidate) => getImageIds(candidate).includes(assetId));
  if (!tile) throw new Error(`The visible grid has no tile with assetId=${assetId}.`);
  return tile;
}
