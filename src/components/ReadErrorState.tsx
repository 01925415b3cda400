import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { getReadErrorTitle } from '../i18n/labels';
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
      title={getReadErrorTitle(album, t)}
      message={t(album ? 'exclusions.readFailedText' : 'library.readFailedText')}
      action={{ label: t('common.tryAgain'), onPress: () => dispatch(refreshLibrary()) }}
    />
  );
}
