import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { launchApp, observeAppLifecycle } from '../../store/appLifecycleThunks';
import { selectHasAccess } from '../../store/library/librarySelectors';
import { observeLibraryChanges } from '../../store/library/observeLibraryChanges';

/** Loads the stored state and the library, then keeps the store in step with the device. */
export function useDeviceConnection(): void {
  const dispatch = useAppDispatch();
  const hasAccess = useAppSelector(selectHasAccess);

  useEffect(() => {
    void dispatch(launchApp());
    return dispatch(observeAppLifecycle());
  }, [dispatch]);

  useEffect(() => {
    if (hasAccess) return dispatch(observeLibraryChanges());
  }, [hasAccess, dispatch]);
}
