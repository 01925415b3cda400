import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { AssetGrid } from '../../components/AssetGrid';
import { AssetTile } from '../../components/AssetTile';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/SectionHeader';
import type { Asset } from '../../domain/asset';
import { addIsoDays, type IsoDate } from '../../domain/dateRange';
import type { PendingGroup } from '../../domain/pendingAssets';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useHaptics } from '../../hooks/useHaptics';
import { useToday } from '../../hooks/useToday';
import { joinLabels } from '../../i18n/labels';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectPendingGroups } from '../../store/decisions/decisionSelectors';
import type { Selection } from './useSelection';

interface ReviewGridProps {
  selection: Selection;
  header: ReactElement;
}

export function ReviewGrid({ selection, header }: ReviewGridProps): ReactNode {
  const { t, formatter } = useLocalization();
  const navigation = useNavigation();
  const playHaptic = useHaptics();
  const today = useToday();
  const groups = useFocusedSelector(selectPendingGroups);

  function toggleAsset(asset: Asset): void {
    playHaptic('selection');
    selection.toggle([asset]);
  }

  function openViewer(asset: Asset): void {
    navigation.navigate('AssetViewer', { source: { type: 'pending' }, assetId: asset.id });
  }

  function getGroupTitle(date: IsoDate): string {
    if (date === today) return t('common.today');
    return date === addIsoDays(today, -1) ? t('common.yesterday') : formatter.formatDate(date);
  }

  function renderGroupHeader({ date, assets }: PendingGroup): ReactNode {
    const title = getGroupTitle(date);
    const label = selection.includesAll(assets) ? t('review.deselect') : t('common.select');
    return (
      <SectionHeader
        title={title}
        trailing={
          <Button
            variant="link"
            isCompact
            label={label}
            accessibilityLabel={joinLabels([label, title])}
            onPress={() => selection.toggle(assets)}
          />
        }
      />
    );
  }

  return (
    <AssetGrid
      sections={groups}
      header={header}
      renderSectionHeader={renderGroupHeader}
      renderAsset={(asset) => (
        <AssetTile
          asset={asset}
          isSelected={selection.isActive ? selection.includes(asset) : undefined}
          onPress={selection.isActive ? toggleAsset : openViewer}
          onLongPress={toggleAsset}
        />
      )}
    />
  );
}
