import { resolveLanguage } from '../settings';

it('prefers the chosen language to the system language', () => {
  expect(resolveLanguage('ru', ['de'])).toBe('ru');
});

it('follows the first supported system language', () => {
  expect(resolveLanguage('system', [null, 'ja', 'fr', 'en'])).toBe('fr');
});

it('falls back to English when no system language is supported', () => {
  expect(resolveLanguage('system', ['ja'])).toBe('en');
});
