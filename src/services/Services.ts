import type { ComponentType } from 'react';
import type { StyleProp, ImageStyle } from 'react-native';

import type { AssetMetadata } from '../domain/asset';
import type { PhotoLibrary } from './PhotoLibrary';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export type HapticEffect = 'threshold' | 'keep' | 'letGo' | 'favorite' | 'unfavorite' | 'selection';

export type AppVisibility = 'foreground' | 'background';

export interface AppLifecycle {
  /** Reports transitions only, so the two values alternate. Returns the unsubscribe function. */
  subscribe(listener: (visibility: AppVisibility) => void): () => void;
}

/** Mounted while a date is being chosen. An inline picker never calls `onDismiss`. */
export interface DatePickerProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** BCP 47 language tag. */
  locale: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (date: Date) => void;
  onDismiss: () => void;
}

/** Instances are reused for other assets in recycled list cells. */
export interface VideoPosterProps {
  asset: AssetMetadata;
  /** `thumbnail` serves grid cells and covers; `screen` serves cards and the full view. */
  resolution: 'thumbnail' | 'screen';
  contentFit: 'cover' | 'contain';
  blurRadius?: number;
  style: StyleProp<ImageStyle>;
  onLoad?: (size: { width: number; height: number }) => void;
  onError?: () => void;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  photoLibrary: PhotoLibrary;
  storage: KeyValueStorage;
  appLifecycle: AppLifecycle;
  appVersion: string;
  createUuid: () => string;
  /** Takes Android's back button from the navigator. Returns the function that gives it back. */
  interceptBackButton: (onPress: () => void) => () => void;
  openSystemSettings: () => Promise<void>;
  playHaptic: (effect: HapticEffect) => void;
  DatePicker: ComponentType<DatePickerProps>;
  VideoPoster: ComponentType<VideoPosterProps>;
}
