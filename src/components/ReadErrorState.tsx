import type { ReactNode } from 'react';

import { useAppDispatch } from '../hooks/useStore';
import { useLocalization } from '../i18n/LocalizationProvider';
import { refreshLibrary } from '../store/library/refreshLibrary';
import { EmptyState } from './EmptyState';

export function ReadErrorState(): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  return (
    <EmptyState
      icon="alert"
      iconColor="letGo"
      title={t('library.readFailed')}
      message={t('library.readFailedText')}
      action={{ label: t('common.tryAgain'), onPress: () => dispatch(refreshLibrary()) }}
    />
  );
}
