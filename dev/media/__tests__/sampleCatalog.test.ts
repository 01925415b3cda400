import { getPosterUri } from '../sampleCatalog';

describe('getPosterUri', () => {
  it('maps a clip to its rendered picture', () => {
    expect(getPosterUri('/videos/sunsetSail-landscapeVideo.webm')).toBe(
      '/media/samples/sunsetSail-landscapeVideo.jpg',
    );
  });
});
