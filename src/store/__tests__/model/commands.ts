import * as fc from 'fast-check';

import type { AppDriver } from './AppDriver';
import { cloneHistory, type AppModel } from './AppModel';
import {
  changeAccess,
  changeLibrary,
  crashDuring,
  restartApp,
  returnToForeground,
  setLibraryFailure,
  setStorageFailure,
} from './deviceOperations';
import { expectInvariants } from './invariants';
import type { Operation } from './Operation';
import {
  deleteAssets,
  openShuffle,
  rescueSelection,
  resetHistory,
  resumeDeck,
  showSkippedCards,
  skipTopCard,
  startDeck,
  swipeCards,
  undoLastSwipe,
} from './userOperations';

function createOperations<Arguments extends unknown[]>(
  createOperation: (...operationArguments: Arguments) => Operation,
  ...arbitraries: NoInfer<{ [Index in keyof Arguments]: fc.Arbitrary<Arguments[Index]> }>
): fc.Arbitrary<Operation> {
  return fc.tuple<Arguments>(...arbitraries).map((values) => createOperation(...values));
}

function chooseByWeight(
  ...choices: [weight: number, arbitrary: fc.Arbitrary<Operation>][]
): fc.Arbitrary<Operation> {
  return fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

// A repeated constant is drawn more often.
const direction = fc.constantFrom('left', 'left', 'left', 'right', 'up', 'down');
const deletionOutcome = fc.constantFrom('confirm', 'confirm', 'cancel', 'fail', 'retain');
const access = fc.constantFrom('full', 'full', 'full', 'limited', 'limited', 'blocked');
const stride = fc.integer({ min: 1, max: 3 });

/** Each is one operation of the app, so a crash may leave the counters behind by only that much. */
const singleOperation = chooseByWeight(
  [12, createOperations(swipeCards, direction)],
  [4, createOperations(undoLastSwipe)],
  [3, createOperations(rescueSelection, stride)],
  [5, createOperations(deleteAssets, stride, deletionOutcome)],
  [1, createOperations(resetHistory)],
);

const anyOperation = chooseByWeight(
  [25, singleOperation],
  [4, createOperations(swipeCards, direction, fc.constantFrom(2, 3, 3, 95))],
  [2, createOperations(skipTopCard)],
  [1, createOperations(showSkippedCards)],
  [3, createOperations(startDeck, fc.constantFrom('oldest', 'recent'), fc.boolean())],
  [2, createOperations(openShuffle, fc.constantFrom(0.1, 0.5, 0.9))],
  [2, createOperations(resumeDeck, fc.nat(5))],
  [
    8,
    createOperations(
      changeLibrary,
      fc.constantFrom('add', 'remove', 'reassign'),
      fc.nat(9),
      fc.boolean(),
    ),
  ],
  [4, createOperations(changeAccess, access, stride)],
  [2, createOperations(setLibraryFailure, fc.constantFrom(false, false, false, true))],
  [3, createOperations(setStorageFailure, fc.constantFrom('none', 'once', 'persistent'))],
  [1, createOperations(returnToForeground)],
  [2, createOperations(restartApp)],
  [4, createOperations(crashDuring, singleOperation, fc.nat(7))],
);

export function createCommand(operation: Operation): fc.AsyncCommand<AppModel, AppDriver> {
  return {
    check: () => true,
    async run(model, app) {
      await operation.apply(model, app);
      await app.waitUntilIdle();
      if (!model.isStorageFailing) model.storedHistory = cloneHistory(model.history);
      await expectInvariants(model, app);
    },
    toString: () => operation.label,
  };
}

export const commandSequence = fc.commands([anyOperation.map(createCommand)], {
  maxCommands: 60,
  size: 'max',
});
