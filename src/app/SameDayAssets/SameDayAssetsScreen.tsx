import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AssetGrid } from '../../components/AssetGrid';
import { AssetTile } from '../../components/AssetTile';
import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../design/layout';
import type { Asset } from '../../domain/asset';
import type { AssetGroup } from '../../domain/bursts';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useAppSelector } from '../../hooks/useStore';
import { joinLabels } from '../../i18n/labels';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { ScreenProps } from '../../navigation/routes';
import { selectDayGroups } from '../../store/library/daySelectors';

interface GroupHeaderProps {
  group: AssetGroup;
  onCompare: () => void;
}

function GroupHeader({ group: { assets, isBurst }, onCompare }: GroupHeaderProps): ReactNode {
  const { t, formatter } = useLocalization();
  const startTime = assets[0]?.captureTime;
  const time = startTime ? formatter.formatTime(startTime) : undefined;
  return (
    <View style={styles.groupHeader}>
      <View style={styles.groupTexts}>
        <AppText variant="monoBody">{time}</AppText>
        {isBurst && (
          <AppText variant="caption" color="textMuted">
            {t('sameDay.burst', { count: assets.length })}
          </AppText>
        )}
      </View>
      {isBurst && (
        <Button
          isCompact
          icon="copy"
          label={t('sameDay.compare')}
          accessibilityLabel={joinLabels([t('sameDay.compare'), time])}
          onPress={onCompare}
        />
      )}
    </View>
  );
}

export function SameDayAssetsScreen({
  route,
  navigation,
}: ScreenProps<'SameDayAssets'>): ReactNode {
  const { date } = route.params;
  const { t, formatter } = useLocalization();
  const groups = useAppSelector((state) => selectDayGroups(state, date));
  const bottomPadding = useBottomPadding();

  function openViewer(asset: Asset): void {
    navigation.push('AssetViewer', { source: { type: 'day', date }, assetId: asset.id });
  }

  function openComparison({ assets }: AssetGroup): void {
    navigation.navigate('BurstComparison', { date, assetIds: assets.map((asset) => asset.id) });
  }

  return (
    <Screen>
      <ScreenHeader leading={<BackButton />} title={formatter.formatDate(date)} />
      {groups.length === 0 ? (
        <EmptyState
          icon="calendar"
          title={t('sameDay.emptyTitle')}
          message={t('sameDay.emptyText')}
          action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <AssetGrid
          sections={groups}
          bottomPadding={bottomPadding}
          renderSectionHeader={(group) => (
            <GroupHeader group={group} onCompare={() => openComparison(group)} />
          )}
          renderAsset={(asset) => <AssetTile asset={asset} showsDecision onPress={openViewer} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  groupHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
    paddingTop: spacing.medium,
    paddingBottom: spacing.small,
  },
  groupTexts: { flexShrink: 1 },
});
