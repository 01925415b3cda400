import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useState } from 'react';

import { toIsoDate, type IsoDate } from '../domain/dateRange';
import { useServices } from './useServices';

/** The local date, updated at midnight. */
export function useToday(): IsoDate {
  const { appLifecycle } = useServices();
  const [today, setToday] = useState(() => toIsoDate(Date.now()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleUpdate(): void {
      timer = setTimeout(updateToday, startOfTomorrow().getTime() - Date.now());
    }

    function updateToday(): void {
      setToday(toIsoDate(Date.now()));
      clearTimeout(timer);
      scheduleUpdate();
    }

    scheduleUpdate();
    // Timers are suspended in the background.
    const unsubscribe = appLifecycle.subscribe(updateToday);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appLifecycle]);

  return today;
}
