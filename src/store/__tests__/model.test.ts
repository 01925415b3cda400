import * as fc from 'fast-check';

import { createTestStore } from '../../../testing/createTestStore';
import { createLibrary } from '../../../testing/factories';
import { AppDriver } from './model/AppDriver';
import { AppModel } from './model/AppModel';
import { commandSequence, createCommand } from './model/commands';
import { startDeck } from './model/userOperations';

// A longer search: MODEL_RUN_COUNT=2000 MODEL_SEED=7 npx jest model.test --testTimeout=3600000
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 40);
const SEED = Number(process.env.MODEL_SEED ?? 1);

/** Small libraries finish their decks. The large one needs a second page of cards. */
const assetCount = fc.constantFrom(4, 8, 14, 120);

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 2, 1) }));

afterEach(() => jest.useRealTimers());

describe.each([
  { platform: 'ios', seed: SEED },
  { platform: 'android', seed: -SEED },
] as const)('the store on $platform', ({ platform, seed }) => {
  it('agrees with the model after each operation of a random sequence', async () => {
    const property = fc.asyncProperty(assetCount, commandSequence, async (count, commands) => {
      const assets = createLibrary(count, (index) => ({ filename: `${index}.jpg` }));
      const model = new AppModel(
        Object.fromEntries(assets.map(({ id }, index) => [id, `${index}.jpg`])),
      );
      model.readLibrary();
      const app = new AppDriver(await createTestStore({ platform, assets }));
      try {
        const firstCommand = createCommand(startDeck('oldest', false));
        await fc.asyncModelRun(() => ({ model, real: app }), [firstCommand, ...commands]);
      } finally {
        app.testStore.stop();
      }
    });

    await fc.assert(property, { seed, numRuns: RUN_COUNT });
  });
});
