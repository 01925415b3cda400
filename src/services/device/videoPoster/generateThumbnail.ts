import { createVideoPlayer, type VideoThumbnail } from 'expo-video';
import pLimit from 'p-limit';

// Each request holds a player and a hardware decoder, and a phone has few decoders.
const MAX_CONCURRENT_REQUESTS = 2;
const DECODE_TIMEOUT_MS = 8000;

const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);

/** Decodes a video's first frame, which the caller releases. Resolves null once `signal` aborts. */
export function generateThumbnail(
  uri: string,
  maxSizePixels: number,
  signal: AbortSignal,
): Promise<VideoThumbnail | null> {
  return limitConcurrency(async () => {
    if (signal.aborted) return null;

    const thumbnail = await decodeFirstFrame(uri, maxSizePixels);
    if (!signal.aborted) return thumbnail;
    thumbnail.release();
    return null;
  });
}

async function decodeFirstFrame(uri: string, maxSizePixels: number): Promise<VideoThumbnail> {
  const player = createVideoPlayer(uri);
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new Error(`Decoding ${uri} exceeded ${DECODE_TIMEOUT_MS} ms.`)),
      DECODE_TIMEOUT_MS,
    );
  });

  try {
    // The native call cannot be cancelled. A frame that arrives after the timeout is garbage-collected.
    const [thumbnail] = await Promise.race([
      player.generateThumbnailsAsync([0], { maxWidth: maxSizePixels, maxHeight: maxSizePixels }),
      timeout,
    ]);
    if (!thumbnail) throw new Error(`generateThumbnailsAsync returned no frame for ${uri}.`);
    return thumbnail;
  } finally {
    clearTimeout(timeoutId);
    player.release();
  }
}
