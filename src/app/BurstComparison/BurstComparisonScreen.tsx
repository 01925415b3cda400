import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AssetGrid } from '../../components/AssetGrid';
import { AssetTile } from '../../components/AssetTile';
import { BackButton } from '../../components/BackButton';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../design/layout';
import type { Asset } from '../../domain/asset';
import { getBurstAspectRatio } from '../../domain/bursts';
import { useHaptics } from '../../hooks/useHaptics';
import { useAppDispatch, useAppSelector, useAppStore } from '../../hooks/useStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { ScreenProps } from '../../navigation/routes';
import { getDefaultKeptIds, selectBurstAssets } from '../../store/decisions/burstSelectors';
import { decideBurst } from '../../store/decisions/decisionThunks';

export function BurstComparisonScreen({
  route,
  navigation,
}: ScreenProps<'BurstComparison'>): ReactNode {
  const { date, assetIds } = route.params;
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const playHaptic = useHaptics();
  const assets = useAppSelector((state) => selectBurstAssets(state, date, assetIds));
  const [keptIds, setKeptIds] = useState(() => getDefaultKeptIds(store.getState(), assets));
  const keptCount = assets.filter((asset) => keptIds.has(asset.id)).length;
  const aspectRatio = getBurstAspectRatio(assets);

  function toggleAsset({ id }: Asset): void {
    playHaptic('selection');
    const newIds = new Set(keptIds);
    if (!newIds.delete(id)) newIds.add(id);
    setKeptIds(newIds);
  }

  function confirmChoice(): void {
    dispatch(decideBurst(assets, keptIds));
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader leading={<BackButton />} title={t('sameDay.compare')} />
      <AssetGrid
        sections={[{ assets }]}
        columnCount={aspectRatio > 1 ? 1 : 2}
        header={
          <AppText variant="detail" color="textMuted" style={styles.hint}>
            {t('sameDay.compareHint')}
          </AppText>
        }
        renderAsset={(asset) => (
          <View>
            <AssetTile
              asset={asset}
              frameAspectRatio={aspectRatio}
              isSelected={keptIds.has(asset.id)}
              onPress={toggleAsset}
            />
            <View style={styles.expandButton}>
              <IconButton
                icon="expand-outline"
                label={t('swipe.fullView')}
                onPress={() =>
                  navigation.push('AssetViewer', {
                    source: { type: 'day', date },
                    assetId: asset.id,
                  })
                }
              />
            </View>
          </View>
        )}
      />
      <BottomBar>
        <Button
          label={t('sameDay.confirm', {
            keptTotal: keptCount,
            letGoTotal: assets.length - keptCount,
          })}
          disabled={assets.length === 0}
          onPress={confirmChoice}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.screen, paddingBottom: spacing.small },
  expandButton: { position: 'absolute', right: 6, bottom: 6 },
});
