import { createMetadata } from '../../../../testing/factories';
import type { AppDriver } from './AppDriver';
import { cloneHistory, type Access, type AppModel } from './AppModel';
import { expectRecoverableHistory, readStoredHistory } from './invariants';
import { closeDeck, pickItem, type Operation } from './Operation';

export type OutsideChange = 'add' | 'remove' | 'reassign';

async function foregroundModelAndApp(model: AppModel, app: AppDriver): Promise<void> {
  model.readLibrary();
  await app.testStore.returnToForeground();
}

function setStorageFailing(model: AppModel, app: AppDriver, isFailing: boolean): void {
  model.isStorageFailing = isFailing;
  app.testStore.storage.operations.write.setFailing(isFailing);
}

async function restartModelAndApp(model: AppModel, app: AppDriver): Promise<void> {
  model.restart();
  await app.restart();
}

export function returnToForeground(): Operation {
  return { label: 'returnToForeground', apply: foregroundModelAndApp };
}

/** Prefers assets that have a decision, since a change to those can lose data. */
export function changeLibrary(
  change: OutsideChange,
  assetIndex: number,
  isSilent: boolean,
): Operation {
  return {
    label: `changeLibrary(${change}, assetIndex=${assetIndex}, isSilent=${isSilent})`,
    apply(model, app) {
      const fingerprint = app.createFingerprint();
      const decidedIds = Object.keys(model.history.decisions).filter((id) => id in model.device);
      const id =
        change === 'add'
          ? fingerprint.filename
          : pickItem([...decidedIds, ...Object.keys(model.device)], assetIndex);
      if (id === undefined) return;

      switch (change) {
        case 'add':
          model.device[id] = fingerprint.filename;
          app.device.addAssets([createMetadata({ id, ...fingerprint })], { isSilent });
          break;
        case 'reassign':
          model.device[id] = fingerprint.filename;
          app.device.updateAsset(id, fingerprint, { isSilent });
          break;
        case 'remove':
          delete model.device[id];
          app.device.removeAssets([id], { isSilent });
          break;
      }
      if (!isSilent) model.readLibrary();
    },
  };
}

/** Happens in the system settings. A limited selection omits every `stride`-th asset. */
export function changeAccess(access: Access, stride: number): Operation {
  return {
    label: `changeAccess(${access}, stride=${stride})`,
    async apply(model, app) {
      model.access = access;
      model.selectedIds = Object.keys(model.device).filter((_id, index) => index % stride !== 0);
      app.device.setLimitedSelection(model.selectedIds, { isSilent: true });
      app.device.setPermissionStatus(access);
      // The Permission screen replaces Swipe.
      if (access === 'blocked') closeDeck(model, app);
      await foregroundModelAndApp(model, app);
    },
  };
}

export function setLibraryFailure(isFailing: boolean): Operation {
  return {
    label: `setLibraryFailure(${isFailing})`,
    async apply(model, app) {
      model.isLibraryFailing = isFailing;
      app.testStore.photoLibrary.operations.read.setFailing(isFailing);
      await foregroundModelAndApp(model, app);
    },
  };
}

export function setStorageFailure(mode: 'none' | 'once' | 'persistent'): Operation {
  return {
    label: `setStorageFailure(${mode})`,
    async apply(model, app) {
      setStorageFailing(model, app, mode === 'persistent');
      // The retry hides a single failure, so the model ignores it.
      if (mode === 'once') app.testStore.storage.operations.write.failNext();
      await foregroundModelAndApp(model, app);
    },
  };
}

export function restartApp(): Operation {
  return { label: 'restartApp', apply: restartModelAndApp };
}

/** The process dies after writing `entryCount` entries, which include any dirty keys. */
export function crashDuring(operation: Operation, entryCount: number): Operation {
  return {
    label: `crashDuring(${operation.label}, entryCount=${entryCount})`,
    async apply(model, app) {
      const before = cloneHistory(model.history);
      setStorageFailing(model, app, false);
      app.testStore.storage.crashAfterEntries(entryCount);
      await operation.apply(model, app);
      await app.waitUntilIdle();

      const stored = await readStoredHistory(app);
      expectRecoverableHistory(stored, {
        lastStored: model.storedHistory,
        before,
        after: model.history,
      });
      model.storedHistory = stored;
      await restartModelAndApp(model, app);
    },
  };
}
