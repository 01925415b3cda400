import { createIndexedAsset, getIds } from '../../../testing/factories';
import { findCover, findNewestCovers } from '../cover';

const screenshot = createIndexedAsset({ id: 'screenshot', subtype: 'screenshot' });
const video = createIndexedAsset({ id: 'video', mediaType: 'video' });
const undated = createIndexedAsset({ id: 'undated', creationTime: null });
const photos = ['a', 'b', 'c'].map((id) => createIndexedAsset({ id }));

describe('findCover', () => {
  it('prefers a photo to a screenshot or a video', () => {
    expect(findCover([screenshot, video, ...photos])?.id).toBe('a');
  });

  it('passes over a file without dimensions, which is likely unreadable', () => {
    const unreadable = createIndexedAsset({ id: 'unreadable', width: 0, height: 0 });

    expect(findCover([unreadable, ...photos])?.id).toBe('a');
  });

  it('falls back to the first asset when there is no photo', () => {
    expect(findCover([screenshot, video])).toBe(screenshot);
  });

  it('returns nothing when every asset is excluded', () => {
    expect(findCover([screenshot, ...photos], () => true)).toBeUndefined();
  });
});

describe('findNewestCovers', () => {
  it('returns the newest dated photos up to the limit', () => {
    const assets = [...photos, screenshot, video, undated];

    expect(getIds(findNewestCovers(assets, 2, () => false))).toEqual(['c', 'b']);
  });

  it('leaves out excluded photos', () => {
    expect(getIds(findNewestCovers(photos, 2, ({ id }) => id === 'c'))).toEqual(['b', 'a']);
  });
});
