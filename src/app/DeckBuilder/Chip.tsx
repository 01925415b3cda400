import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { AppText } from '../../components/AppText';
import { getTint } from '../../design/colors';
import { radius, spacing } from '../../design/layout';
import { createThemedStyles } from '../../design/theme';
import type { TextVariant } from '../../design/typography';

interface ChipProps {
  label: string;
  labelVariant?: TextVariant;
  detail?: string;
  accessibilityLabel?: string;
  /** Undefined for a chip that acts at once and keeps no state. */
  isSelected?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One of a group of choices. */
export function Chip({
  label,
  labelVariant = 'detailStrong',
  detail,
  accessibilityLabel = label,
  isSelected,
  onPress,
  style,
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip, style]}
    >
      <AppText variant={labelVariant} color={isSelected ? 'accent' : 'text'} isConstrained>
        {label}
      </AppText>
      {detail && (
        <AppText variant="caption" color="textMuted" isConstrained>
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.medium,
    paddingVertical: 6,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: getTint(colors.accent) },
}));
