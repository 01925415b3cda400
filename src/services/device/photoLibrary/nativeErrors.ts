import { Platform } from 'react-native';

/** Whether the user declined a system prompt. Neither platform has a specific error code for it. */
export function isUserRefusal(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if (Platform.OS === 'android') return error.message.includes("didn't grant write permission");
  // PHPhotosError.userCancelled. iOS localises the text around the domain and the number.
  return error.message.includes('PHPhotosErrorDomain') && /\b3072\b/.test(error.message);
}

export function isAlbumNotFoundError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const messageFragment =
    Platform.OS === 'android' ? 'does not exist in MediaStore' : 'Album not found';
  return error.message.includes(messageFragment);
}
