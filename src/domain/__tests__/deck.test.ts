import { normalizeDeckName, truncateDeckName } from '../deck';

it('trims a name', () => {
  expect(normalizeDeckName('  Lisbon \n')).toBe('Lisbon');
});

it('limits a name to 40 characters after trimming', () => {
  expect(normalizeDeckName(`  ${'a'.repeat(41)}`)).toBe('a'.repeat(40));
});

it('trims a space that the limit leaves at the end', () => {
  expect(normalizeDeckName(`${'a'.repeat(39)} b`)).toBe('a'.repeat(39));
});

it.each(['🎉', '👨‍👩‍👧‍👦', '🇵🇹', '👍🏽'])('counts %s as one character at the limit', (emoji) => {
  const expectedName = `${'a'.repeat(39)}${emoji}`;

  expect(normalizeDeckName(`${expectedName}b`)).toBe(expectedName);
});

it('keeps a trailing space while a name is being typed', () => {
  expect(truncateDeckName('New ')).toBe('New ');
});
