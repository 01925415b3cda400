/** Escape stands in for Android's back button, as it does in React Native Web's modals. */
export function interceptEscapeKey(onPress: () => void): () => void {
  function handleKeyDown({ key }: KeyboardEvent): void {
    if (key === 'Escape' && !document.querySelector('[aria-modal="true"]')) onPress();
  }
  document.addEventListener('keydown', handleKeyDown);
  return () => document.removeEventListener('keydown', handleKeyDown);
}
