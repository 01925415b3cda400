import { device, isAndroid } from './support/deviceState';
import { photoLibrary } from './support/photoLibrary';

it.each([
  ['undetermined', 'undetermined'],
  ['deniedPermanently', 'blocked'],
  ['limited', 'limited'],
  ['all', 'full'],
] as const)('reports device access %s as %s', async (access, expectedStatus) => {
  device.access = access;

  expect(await photoLibrary.getPermissionStatus()).toBe(expectedStatus);
});

it('returns the choice made in the permission prompt', async () => {
  device.access = 'undetermined';
  device.permissionPromptResponse = 'limited';

  expect(await photoLibrary.requestPermission()).toBe('limited');
});

it('opens the limited access picker for photos and videos', async () => {
  await photoLibrary.presentLimitedAccessPicker();

  expect(device.requestedMediaTypes).toEqual(['photo', 'video']);
});

if (isAndroid) {
  it('reports a first denial as denied, so the prompt can be shown again', async () => {
    device.permissionPromptResponse = 'deniedOnce';

    expect(await photoLibrary.requestPermission()).toBe('denied');
  });

  it('does not request audio access', async () => {
    await photoLibrary.requestPermission();

    expect(device.requestedMediaTypes).toEqual(['photo', 'video']);
  });
}
