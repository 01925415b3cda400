import type { ReactNode } from 'react';

import { AlbumList } from '../../components/AlbumList';
import { AlbumUnavailable } from '../../components/AlbumUnavailable';
import { BackButton } from '../../components/BackButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { AlbumFilter } from '../../domain/deckFilter';
import { useAlbumList } from '../../hooks/useAlbumList';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useAppDispatch } from '../../hooks/useStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { ScreenProps } from '../../navigation/routes';
import { excludeAlbum } from '../../store/settings/exclusionThunks';

export function ExclusionAlbumPickerScreen({
  navigation,
}: ScreenProps<'ExclusionAlbumPicker'>): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const bottomPadding = useBottomPadding();
  const albumList = useAlbumList();

  function handleSelect(album: AlbumFilter): void {
    void dispatch(excludeAlbum(album));
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader leading={<BackButton />} title={t('exclusions.addAlbum')} />
      {albumList && albumList.status !== 'ready' ? (
        <AlbumUnavailable reason={albumList.status} />
      ) : (
        <AlbumList result={albumList} bottomPadding={bottomPadding} onSelect={handleSelect} />
      )}
    </Screen>
  );
}
