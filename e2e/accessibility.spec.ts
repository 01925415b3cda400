import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '../src/design/layout';
import { test } from './support/test';
import { ALL_TOURS } from './tours/allTours';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

async function findViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .disableRules([
      // Phones take a hidden subtree out of the focus order; React Native Web does not.
      'aria-hidden-focus',
      // Experimental. It rejects a label that spells out visible text, "September" for "Sep".
      'label-content-name-mismatch',
    ])
    // Users' videos have no captions.
    .exclude('video')
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator('[role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]')
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map((element) => `small target: ${element.ariaLabel}`),
      MIN_TOUCH_SIZE,
    );
}

for (const colorScheme of ['dark', 'light'] as const) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme });

    for (const [tourName, runTour] of Object.entries(ALL_TOURS)) {
      test(`${tourName} passes axe and has targets of 44 pt`, async ({ preview, page }) => {
        test.slow();
        await runTour(preview, async (stateName) => {
          await preview.waitForAnimations();
          const problems = [...(await findViolations(page)), ...(await findSmallTargets(page))];
          expect.soft(problems, stateName).toEqual([]);
        });
      });
    }
  });
}
