import { useLocalization } from '../i18n/LocalizationProvider';
import { openSystemSettings } from '../store/library/permissionThunks';
import { refreshLibrary } from '../store/library/refreshLibrary';
import { useAppDispatch } from './useStore';

interface RecoveryAction {
  label: string;
  onPress: () => void;
}

/** The action that makes albums readable again, for each error that has one. */
export function useAlbumRecoveryActions(): Record<'restricted' | 'failed', RecoveryAction> {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  return {
    restricted: {
      label: t('permission.openSettings'),
      onPress: () => dispatch(openSystemSettings()),
    },
    failed: { label: t('common.tryAgain'), onPress: () => dispatch(refreshLibrary()) },
  };
}
