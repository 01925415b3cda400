import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { IndexPlaceholder } from '../../components/IndexPlaceholder';
import { LibraryBanners } from '../../components/LibraryBanners';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useOpenDeck } from '../../hooks/useOpenDeck';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectPendingAssets } from '../../store/decisions/decisionSelectors';
import { rescueAssets } from '../../store/decisions/decisionThunks';
import {
  deletePendingAssets,
  type DeletionOptions,
} from '../../store/deletion/deletePendingAssets';
import { selectIndex } from '../../store/library/librarySelectors';
import { DeletionDialog } from './DeletionDialog';
import { ReviewGrid } from './ReviewGrid';
import { ReviewSummary } from './ReviewSummary';
import { SelectionBar } from './SelectionBar';
import { useSelection } from './useSelection';
import { useSelectionNavigation } from './useSelectionNavigation';

export function ReviewScreen(): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const { openShuffle } = useOpenDeck();
  const isIndexLoaded = useAppSelector(selectIndex) !== null;
  const assets = useFocusedSelector(selectPendingAssets);
  const selection = useSelection(assets);
  useSelectionNavigation(selection);

  function deleteAssets(assetIds: readonly string[], options?: DeletionOptions): void {
    void dispatch(deletePendingAssets(assetIds, options)).then(({ deleted }) => {
      if (deleted.count > 0) selection.stop();
    });
  }

  function rescueSelection(): void {
    dispatch(rescueAssets(selection.assetIds));
    selection.stop();
  }

  function renderBody(): ReactNode {
    if (!isIndexLoaded) return <IndexPlaceholder />;
    if (assets.length === 0) {
      return (
        <>
          <LibraryBanners />
          <EmptyState
            icon="checkmark"
            iconColor="keep"
            title={t('review.emptyTitle')}
            message={t('review.emptyText')}
            action={{ label: t('review.startSwiping'), onPress: openShuffle }}
          />
        </>
      );
    }
    const header = (
      <>
        <LibraryBanners />
        <ReviewSummary
          isSelecting={selection.isActive}
          onDeleteAll={() => deleteAssets(assets.map((asset) => asset.id))}
        />
      </>
    );
    return <ReviewGrid selection={selection} header={header} />;
  }

  return (
    <Screen>
      {selection.isActive ? (
        <ScreenHeader
          leading={
            <IconButton icon="close" label={t('review.stopSelecting')} onPress={selection.stop} />
          }
          title={t('review.selectedCount', { total: selection.assetIds.length })}
          trailing={
            <Button
              variant="link"
              isCompact
              label={
                selection.includesAll(assets) ? t('review.deselectAll') : t('review.selectAll')
              }
              onPress={() => selection.toggle(assets)}
            />
          }
        />
      ) : (
        <ScreenHeader
          title={t('tabs.review')}
          trailing={
            assets.length > 0 && (
              <Button
                variant="surface"
                isCompact
                label={t('common.select')}
                onPress={selection.start}
              />
            )
          }
        />
      )}
      {renderBody()}
      {selection.isActive && (
        <SelectionBar
          selectedCount={selection.assetIds.length}
          onDelete={() => deleteAssets(selection.assetIds)}
          onRescue={rescueSelection}
        />
      )}
      <DeletionDialog onDelete={deleteAssets} />
    </Screen>
  );
}
