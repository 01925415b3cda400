import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BrandGradient } from '../../components/BrandGradient';
import { ProgressBar } from '../../components/ProgressBar';
import { Skeleton } from '../../components/Skeleton';
import { fixedColors } from '../../design/colors';
import { radius, spacing } from '../../design/layout';
import { useAppSelector } from '../../hooks/useStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectRevisitedCount } from '../../store/decks/progressSelectors';
import { selectAssetCount } from '../../store/library/librarySelectors';

export function RevisitedCard(): ReactNode {
  const { t, formatter } = useLocalization();
  const total = useAppSelector(selectAssetCount);
  const revisitedCount = useAppSelector(selectRevisitedCount);

  return (
    <View style={styles.card}>
      <BrandGradient />
      <AppText variant="label" color="white">
        {t('stats.revisited')}
      </AppText>
      {total === null || revisitedCount === null ? (
        <Skeleton style={styles.skeleton} />
      ) : (
        <View style={styles.figures}>
          <AppText variant="monoDisplay" color="white">
            {formatter.formatPercent(revisitedCount, total)}
          </AppText>
          <AppText variant="detail" color="white">
            {t('common.position', { position: revisitedCount, total })}
          </AppText>
        </View>
      )}
      <ProgressBar value={revisitedCount ?? 0} total={total ?? 0} color="white" height={8} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.small,
    padding: spacing.screen,
    borderRadius: radius.hero,
    overflow: 'hidden',
  },
  skeleton: {
    width: 160,
    height: 42,
    marginVertical: 10,
    backgroundColor: fixedColors.translucentWhite,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
});
