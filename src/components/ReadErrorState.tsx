import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { useLocalization } from '../i18n/LocalizationProvider';
import { refreshLibrary } from '../store/library/refreshLibrary';
import { selectUnreadableExcludedAlbum } from '../store/settings/exclusionSelectors';
import { EmptyState } from './EmptyState';

export function ReadErrorState(): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const album = useAppSelector(selectUnreadableExcludedAlbum);
  return (
    <EmptyState
      icon="alert"
      iconColor="letGo"
      title={t('library.readFailed')}
      message={
        album
          ? t('exclusions.readFailedText', { name: album.albumTitle })
          : t('library.readFailedText')
      }
      action={{ label: t('common.tryAgain'), onPress: () => dispatch(refreshLibrary()) }}
    />
  );
}
