import { parsePreviewOptions } from '../previewOptions';

it('combines comma-separated scenarios', () => {
  const { scenarios } = parsePreviewOptions('?scenario=limited,android');

  expect([...scenarios]).toEqual(['limited', 'android']);
});

it.each([
  ['?scenario=slwo', 'Unknown scenario "slwo"'],
  ['?scenario=granted,denied', 'exclude each other: granted, denied'],
  ['?assetCount=-1', 'assetCount must be an integer'],
  ['?albumCount=5001', 'albumCount must be an integer from 0 to 5000'],
])('rejects %s', (queryString, expectedMessage) => {
  expect(() => parsePreviewOptions(queryString)).toThrow(expectedMessage);
});
