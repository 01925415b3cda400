import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ReadErrorState } from '../../components/ReadErrorState';
import { Screen } from '../../components/Screen';
import { FONT_SOURCES } from '../../design/typography';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { launchApp } from '../../store/appLifecycleThunks';
import { selectHasReadFailed, selectPermissionStatus } from '../../store/library/librarySelectors';
import { selectStorageStatus } from '../../store/persistence/persistenceSlice';
import { UnreadableDataDialog } from './UnreadableDataDialog';
import { useDeviceConnection } from './useDeviceConnection';

/** Renders its children once the fonts, the stored state and the permission status are known. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const storageStatus = useAppSelector(selectStorageStatus);
  const isPermissionKnown = useAppSelector(selectPermissionStatus) !== null;
  const hasReadFailed = useAppSelector(selectHasReadFailed);
  useDeviceConnection();

  const isLoading =
    (!areFontsLoaded && !fontError) ||
    storageStatus === 'loading' ||
    (storageStatus === 'ready' && !isPermissionKnown && !hasReadFailed);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return <Screen>{null}</Screen>;
  if (storageStatus !== 'ready') {
    return (
      <Screen hasGlow>
        <EmptyState
          icon="alert"
          iconColor="letGo"
          title={t(`error.${storageStatus}Title`)}
          message={t(`error.${storageStatus}Text`)}
          action={{ label: t('common.tryAgain'), onPress: () => dispatch(launchApp()) }}
        />
      </Screen>
    );
  }
  if (!isPermissionKnown) {
    return (
      <Screen hasGlow>
        <ReadErrorState />
      </Screen>
    );
  }
  return (
    <>
      {children}
      <UnreadableDataDialog />
    </>
  );
}
