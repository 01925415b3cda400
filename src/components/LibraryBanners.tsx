import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { getReadErrorTitle } from '../i18n/labels';
import { useLocalization } from '../i18n/LocalizationProvider';
import { selectHasReadFailed, selectPermissionStatus } from '../store/library/librarySelectors';
import { chooseMorePhotos } from '../store/library/permissionThunks';
import { refreshLibrary } from '../store/library/refreshLibrary';
import { selectUnreadableExcludedAlbum } from '../store/settings/exclusionSelectors';
import { Banner } from './Banner';

/** Says when the screen shows only part of the library, or a stale copy of it. */
export function LibraryBanners(): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const hasReadFailed = useAppSelector(selectHasReadFailed);
  const unreadableAlbum = useAppSelector(selectUnreadableExcludedAlbum);
  const isLimited = useAppSelector(selectPermissionStatus) === 'limited';
  return (
    <>
      {hasReadFailed && (
        <Banner
          icon="alert-circle"
          iconColor="letGo"
          title={getReadErrorTitle(unreadableAlbum, t)}
          actionLabel={t('common.tryAgain')}
          onPress={() => dispatch(refreshLibrary())}
        />
      )}
      {isLimited && (
        <Banner
          icon="images"
          title={t('library.limitedTitle')}
          actionLabel={t('library.chooseMore')}
          onPress={() => dispatch(chooseMorePhotos())}
        />
      )}
    </>
  );
}
