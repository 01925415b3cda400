import { useEffect, useState } from 'react';

/** A failed iCloud download may fire neither the load nor the error event. */
const LOAD_TIMEOUT_MS = 15_000;

export type ImageLoadStatus = 'loading' | 'loaded' | 'failed';

export interface ImageLoad {
  status: ImageLoadStatus;
  /** Use as the image's key, so that a retry remounts it. */
  attempt: number;
  onLoad: () => void;
  onError: () => void;
  retry: () => void;
}

export function useImageLoadStatus(): ImageLoad {
  const [status, setStatus] = useState<ImageLoadStatus>('loading');
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return {
    status,
    attempt,
    onLoad: () => setStatus('loaded'),
    onError: () => setStatus('failed'),
    retry: () => {
      setAttempt(attempt + 1);
      setStatus('loading');
    },
  };
}
