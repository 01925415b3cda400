import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { createMetadata } from '../../../../../testing/factories';
import type { VideoPosterProps } from '../../../Services';
import { createDeviceServices } from '../../createDeviceServices';

const mockPlayers: MockPlayer[] = [];

/** A native player whose frame arrives when the test resolves it. */
interface MockPlayer {
  uri: string;
  resolveFrames: (frames: object[]) => void;
  rejectFrames: (error: Error) => void;
  isReleased: boolean;
}

jest.mock('expo', () => {
  const expo = jest.requireActual<typeof import('expo')>('expo');
  class VideoPlayer {
    isReleased = false;
    uri: string;
    constructor(source: { uri: string }) {
      this.uri = source.uri;
    }
    generateThumbnailsAsync(): Promise<object[]> {
      return new Promise((resolveFrames, rejectFrames) => {
        mockPlayers.push(Object.assign(this, { resolveFrames, rejectFrames }));
      });
    }
    release(): void {
      this.isReleased = true;
    }
  }
  return {
    ...expo,
    requireNativeModule: (name: string) =>
      name === 'ExpoVideo' ? { VideoPlayer } : expo.requireNativeModule(name),
  };
});

jest.mock('expo-image', () => ({ Image: 'Image' }));

const { VideoPoster } = createDeviceServices();

/** Cells are keyed by index, so a new id recycles one. */
function createCells(assetIds: string[], props: Partial<VideoPosterProps> = {}): ReactElement {
  return (
    <>
      {assetIds.map((assetId, cellIndex) => (
        <VideoPoster
          key={cellIndex}
          asset={createMetadata({ id: assetId, uri: assetId, mediaType: 'video' })}
          resolution="thumbnail"
          contentFit="cover"
          style={null}
          {...props}
        />
      ))}
    </>
  );
}

function getImage(): NonNullable<typeof screen.root> {
  if (!screen.root) throw new Error('No image is rendered.');
  return screen.root;
}

async function finishDecoding(playerIndex: number): Promise<{ release: jest.Mock }> {
  const frame = { release: jest.fn() };
  await act(async () => mockPlayers[playerIndex]?.resolveFrames([frame]));
  return frame;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockPlayers.length = 0;
});

afterEach(async () => {
  // The decoding queue is shared between tests; timeouts drain it.
  await jest.runAllTimersAsync();
  jest.useRealTimers();
});

it('keeps frames out of the disk cache', async () => {
  await render(createCells(['first']));

  expect(getImage()).toHaveProp('cachePolicy', 'memory');
});

it('gives a recycled image a new recycling key', async () => {
  await render(createCells(['first']));

  await screen.rerender(createCells(['second']));

  expect(getImage()).toHaveProp('recyclingKey', 'second');
});

it('reports the size of the displayed frame', async () => {
  const onLoad = jest.fn();
  await render(createCells(['first'], { onLoad }));

  await fireEvent(getImage(), 'load', { source: { url: 'first', width: 512, height: 288 } });

  expect(onLoad).toHaveBeenCalledWith({ width: 512, height: 288 });
});

if (Platform.OS === 'android') {
  it('never passes the video itself to the image view', async () => {
    await render(createCells(['first']));

    expect(getImage()).toHaveProp('source', null);
  });

  it('shows the decoded frame', async () => {
    await render(createCells(['first']));

    const frame = await finishDecoding(0);

    expect(getImage().props.source).toBe(frame);
  });

  it('releases the player after decoding', async () => {
    await render(createCells(['first']));

    await finishDecoding(0);

    expect(mockPlayers[0]?.isReleased).toBe(true);
  });

  it('releases the frame when the cell is recycled', async () => {
    await render(createCells(['first']));
    const frame = await finishDecoding(0);

    await screen.rerender(createCells(['second']));

    expect(frame.release).toHaveBeenCalledTimes(1);
  });

  it('discards a frame that arrives after the cell was recycled', async () => {
    await render(createCells(['first']));
    await screen.rerender(createCells(['second']));

    const frame = await finishDecoding(0);

    expect(getImage()).toHaveProp('source', null);
    expect(frame.release).toHaveBeenCalledTimes(1);
  });

  it('decodes two videos at a time', async () => {
    await render(createCells(['first', 'second', 'third']));

    expect(mockPlayers.map((player) => player.uri)).toEqual(['first', 'second']);
  });

  it('skips a queued request whose cell was recycled', async () => {
    await render(createCells(['first', 'second', 'third']));
    await screen.rerender(createCells(['first', 'second', 'fourth']));

    await finishDecoding(0);

    expect(mockPlayers.map((player) => player.uri)).toEqual(['first', 'second', 'fourth']);
  });

  it('reports a decoding failure', async () => {
    const onError = jest.fn();
    await render(createCells(['first'], { onError }));

    await act(async () => mockPlayers[0]?.rejectFrames(new Error('Failed to generate thumbnail')));

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('reports no failure for the previous video of a recycled cell', async () => {
    const onError = jest.fn();
    await render(createCells(['first'], { onError }));
    await screen.rerender(createCells(['second'], { onError }));

    await act(async () => mockPlayers[0]?.rejectFrames(new Error('Failed to generate thumbnail')));

    expect(onError).not.toHaveBeenCalled();
  });

  it('releases stalled players and continues after the timeout', async () => {
    await render(createCells(['first', 'second', 'third']));

    await act(() => jest.advanceTimersByTimeAsync(8000));

    expect(mockPlayers.map((player) => player.isReleased)).toEqual([true, true, false]);
  });
} else {
  it('loads the poster from the asset URI', async () => {
    await render(createCells(['ph://first']));

    expect(getImage()).toHaveProp('source', 'ph://first');
  });
}
