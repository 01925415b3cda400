import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { useIsShort } from '../../hooks/useIsShort';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectPermissionStatus } from '../../store/library/librarySelectors';
import { chooseMorePhotos } from '../../store/library/permissionThunks';
import { refreshLibrary } from '../../store/library/refreshLibrary';

export function EmptyLibrary(): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const isShort = useIsShort();

  if (useAppSelector(selectPermissionStatus) === 'limited') {
    return (
      <EmptyState
        icon={isShort ? undefined : 'add'}
        title={t('library.limitedEmptyTitle')}
        message={t('library.limitedEmptyText')}
        action={{ label: t('library.choosePhotos'), onPress: () => dispatch(chooseMorePhotos()) }}
      />
    );
  }
  return (
    <EmptyState
      icon="camera"
      title={t('library.emptyTitle')}
      message={t('library.emptyText')}
      action={{ label: t('library.checkAgain'), onPress: () => dispatch(refreshLibrary()) }}
    />
  );
}
