import { Album, AssetField, MediaType, Query } from 'expo-media-library';

/** Photos and videos only: unfiltered, Android returns every row of the Files table. */
export function createMediaQuery(): Query {
  return new Query().within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO]);
}

export function createNewestFirstQuery(): Query {
  return createMediaQuery().orderBy({ key: AssetField.CREATION_TIME, ascending: false });
}

export function createAlbumQuery(albumId: string): Query {
  return createNewestFirstQuery().album(new Album(albumId));
}
