import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import type { ColorName } from '../design/colors';
import { spacing } from '../design/layout';
import { MAX_FONT_SCALE } from '../design/typography';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { joinLabels } from '../i18n/labels';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface RowProps extends Pick<PressableProps, 'onPress' | 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** Left out at large text sizes, where the words need the room. */
  leading?: ReactNode;
  /** Text that names the row's action, in place of the chevron. */
  actionLabel?: string;
  /** Replaces the chevron; null removes it. */
  trailing?: ReactNode;
  isCompact?: boolean;
}

export function Row({
  title,
  subtitle,
  titleColor,
  leading,
  actionLabel,
  trailing = <Icon name="chevron-forward" color="textMuted" size={18} />,
  isCompact = false,
  ...touchableProps
}: RowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const isActionBelow = useIsNarrow();
  const action = actionLabel && (
    <AppText variant="detailStrong" color="accent" style={!isActionBelow && styles.trailingAction}>
      {actionLabel}
    </AppText>
  );

  return (
    <Touchable
      aria-label={joinLabels([title, subtitle, actionLabel])}
      style={[styles.row, isCompact && styles.compactRow]}
      {...touchableProps}
    >
      {!hasLargeText && leading}
      <View style={styles.texts}>
        <AppText
          variant="bodyStrong"
          color={titleColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE.rowTitle}
        >
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {isActionBelow && action}
      </View>
      {actionLabel ? !isActionBelow && action : trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: 60,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
  },
  compactRow: { minHeight: 48 },
  texts: { flex: 1 },
  trailingAction: { maxWidth: '40%', textAlign: 'right' },
});
