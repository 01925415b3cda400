import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { colorsByScheme, fixedColors, applyAlpha } from '../../design/colors';
import { radius, spacing } from '../../design/layout';
import { ColorSchemeContext, createThemedStyles } from '../../design/theme';
import { getMonthRange } from '../../domain/dateRange';
import { createRangeFilter } from '../../domain/deckFilter';
import type { TimelineMonth } from '../../domain/timeline';
import { useOpenDeck } from '../../hooks/useOpenDeck';
import { joinLabels } from '../../i18n/labels';
import { useLocalization } from '../../i18n/LocalizationProvider';

const SCRIM_COLORS = [
  applyAlpha(fixedColors.black, 0),
  applyAlpha(fixedColors.black, 0.66),
  applyAlpha(fixedColors.black, 0.82),
] as const;

interface MonthTileProps {
  year: number;
  timelineMonth: TimelineMonth;
}

export function MonthTile({ year, timelineMonth }: MonthTileProps): ReactNode {
  const styles = useStyles();
  const { t, formatter } = useLocalization();
  const { openShortcut } = useOpenDeck();
  const { month, assetCount, swipedCount, cover } = timelineMonth;
  const monthName = formatter.formatMonth(month, 'short');

  if (assetCount === 0) {
    return (
      <View aria-hidden style={[styles.tile, styles.emptyTile]}>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1}>
          {monthName}
        </AppText>
      </View>
    );
  }

  const range = getMonthRange(year, month);
  const isFinished = swipedCount === assetCount;
  return (
    <Touchable
      aria-label={joinLabels([
        formatter.formatDate(range.rangeStart, 'monthAndYear'),
        t('timeline.progress', { swipedTotal: swipedCount, total: assetCount }),
      ])}
      onPress={() => openShortcut(createRangeFilter(range))}
      style={[styles.tile, styles.filledTile]}
    >
      <ColorSchemeContext value="dark">
        <Thumbnail asset={cover} style={StyleSheet.absoluteFill} />
        <LinearGradient colors={SCRIM_COLORS} style={styles.caption}>
          <View style={styles.labels}>
            <AppText variant="detailStrong" maxFontSizeMultiplier={1}>
              {monthName}
            </AppText>
            <AppText variant="monoCaption" maxFontSizeMultiplier={1}>
              {formatter.formatNumber(assetCount)}
            </AppText>
          </View>
          <ProgressBar
            value={swipedCount}
            total={assetCount}
            color={isFinished ? 'keep' : 'white'}
            height={3}
          />
        </LinearGradient>
        {isFinished && (
          <View style={styles.finishedBadge}>
            <Icon name="checkmark" color="onFill" size={14} />
          </View>
        )}
      </ColorSchemeContext>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    justifyContent: 'flex-end',
    borderRadius: radius.thumbnail,
    overflow: 'hidden',
  },
  filledTile: { aspectRatio: 0.9 },
  // Grows to its row's height, so a row of empty months stays low.
  emptyTile: {
    flexGrow: 1,
    padding: spacing.small,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  caption: { gap: spacing.tiny, padding: 7, paddingTop: spacing.large },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.tiny,
  },
  finishedBadge: {
    position: 'absolute',
    top: 5,
    right: 5,
    alignItems: 'center',
    justifyContent: 'center',
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    backgroundColor: colorsByScheme.dark.keep,
  },
}));
