import { test } from '../support/test';
import { ALL_TOURS } from '../tours/allTours';

for (const [tourName, runTour] of Object.entries(ALL_TOURS)) {
  test(tourName, async ({ preview }, { project }) => {
    await runTour(preview, async (name) => {
      await preview.waitForAnimations();
      await preview.page.screenshot({
        path: `screenshots/${project.name}/${name}.png`,
        // A phone draws no focus ring.
        style: '* { outline: none !important; }',
      });
    });
  });
}
