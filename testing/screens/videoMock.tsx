import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

type StatusListener = (event: { status: string }) => void;

class MockVideoPlayer {
  status = 'readyToPlay';
  isPlaying = false;
  private readonly listeners = new Set<StatusListener>();

  constructor(readonly uri: string) {}

  play(): void {
    this.isPlaying = true;
  }

  addListener(_eventName: 'statusChange', listener: StatusListener): { remove: () => void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emitError(): void {
    this.status = 'error';
    for (const listener of this.listeners) listener({ status: this.status });
  }
}

const mountedPlayers = new Set<MockVideoPlayer>();

export function getPlayingUris(): string[] {
  return [...mountedPlayers].filter((player) => player.isPlaying).map((player) => player.uri);
}

/** Call inside `act`. */
export function failPlayback(): void {
  for (const player of mountedPlayers) player.emitError();
}

/** Replaces the hook of expo-video, which also releases its player on unmount. */
export function useVideoPlayer({ uri }: { uri: string }): MockVideoPlayer {
  const [player] = useState(() => new MockVideoPlayer(uri));
  useEffect(() => {
    mountedPlayers.add(player);
    return () => {
      mountedPlayers.delete(player);
    };
  }, [player]);
  return player;
}

export function VideoView(): ReactNode {
  return <View />;
}
