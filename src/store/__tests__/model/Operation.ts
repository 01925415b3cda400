import type { AppDriver } from './AppDriver';
import type { AppModel } from './AppModel';

/** Applies one event to both the model and the app. It does nothing where it cannot occur. */
export interface Operation {
  /** Printed in a counterexample. */
  label: string;
  apply(model: AppModel, app: AppDriver): void | Promise<void>;
}

/** Selects from `items` by a generated number, whatever their count. */
export function pickItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}

export function closeDeck(model: AppModel, app: AppDriver): void {
  model.session = null;
  app.closeDeck();
}
