import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../design/colors';
import { radius } from '../design/layout';
import { createThemedStyles } from '../design/theme';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { useLocalization } from '../i18n/LocalizationProvider';
import { AppText } from './AppText';
import { Skeleton } from './Skeleton';

/** On a narrow screen, a longer figure would touch the dividers at full size. */
const MAX_NARROW_VALUE = 9999;

interface Stat {
  label: string;
  /** Null while loading. */
  value: number | null;
  color: ColorName;
}

export function StatStrip({ stats }: { stats: readonly Stat[] }): ReactNode {
  const styles = useStyles();
  const { t, formatter } = useLocalization();
  const isCrowded = useIsNarrow() && stats.some(({ value }) => (value ?? 0) > MAX_NARROW_VALUE);
  return (
    <View style={styles.strip}>
      {stats.map(({ label, value, color }, index) => {
        const text = value === null ? t('common.loading') : formatter.formatNumber(value);
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${text}`}
            style={[styles.stat, index > 0 && styles.dividedStat]}
          >
            {value === null ? (
              <Skeleton style={styles.skeleton} />
            ) : (
              <AppText
                variant={isCrowded ? 'monoBody' : 'monoLarge'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {text}
              </AppText>
            )}
            <AppText variant="label" color="textMuted" isCentered maxFontSizeMultiplier={1}>
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    paddingVertical: 14,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  stat: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
  },
  dividedStat: { borderLeftWidth: 1, borderLeftColor: colors.border },
  skeleton: { width: 44, height: 22, marginVertical: 3 },
}));
