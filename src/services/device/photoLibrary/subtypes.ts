import { MediaSubtype, MediaType, type AssetMetadata as NativeAssetRow } from 'expo-media-library';

import type { AssetSubtype } from '../../../domain/asset';

// Some Android vendors name screenshot files and directories in the system language.
const SCREENSHOT_NAME_PATTERN = new RegExp(
  [
    '^screen[ _-]?shot',
    '^screen[ _-]?capture',
    '^скриншот',
    '^сним(ок|ки)[ _-]экрана',
    '^bildschirmfoto',
    '^capturas?[ _-]de[ _-](pantalla|tela)',
    "^captures?[ _-]d['’_ ]?[ée]cran",
    '^スクリーンショット',
    '^스크린샷',
    '^截[屏图]',
  ].join('|'),
  'i',
);

// PANO_20190812_101500.jpg, PXL_20230812_101500123.PANO.jpg, IMG_0042-PANORAMA.jpg
const PANORAMA_FILENAME_PATTERN = /(^|[._-])PANO(RAMA)?[._-]/;

// Ordinary camera modes stop at 21:9 (2.33), and saved banners are far smaller than 4,000 pixels.
const MIN_PANORAMA_ASPECT_RATIO = 2.5;
const MIN_PANORAMA_WIDTH = 4000;

/** Tests a filename or an album title. */
export function isScreenshotName(name: string): boolean {
  return SCREENSHOT_NAME_PATTERN.test(name);
}

export function getIosSubtype({ mediaSubtypes = [] }: NativeAssetRow): AssetSubtype | null {
  if (mediaSubtypes.includes(MediaSubtype.SCREENSHOT)) return 'screenshot';
  if (mediaSubtypes.includes(MediaSubtype.PANORAMA)) return 'panorama';
  if (mediaSubtypes.includes(MediaSubtype.LIVE_PHOTO)) return 'livePhoto';
  return null;
}

/** MediaStore has no subtypes. Users delete by category, so the rules prefer a false negative. */
export function inferAndroidSubtype(
  row: NativeAssetRow,
  isInScreenshotAlbum: boolean,
): AssetSubtype | null {
  if (row.mediaType !== MediaType.IMAGE) return null;

  const filename = row.filename ?? '';
  if (isInScreenshotAlbum || isScreenshotName(filename)) return 'screenshot';
  if (PANORAMA_FILENAME_PATTERN.test(filename) || hasPanoramaShape(row)) return 'panorama';
  return null;
}

function hasPanoramaShape({ width, height }: NativeAssetRow): boolean {
  if (!width || !height) return false;
  return width >= MIN_PANORAMA_WIDTH && width / height >= MIN_PANORAMA_ASPECT_RATIO;
}
