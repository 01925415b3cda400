/** A phone at the default text size. React Native's own mock has a font scale of 2. */
export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
