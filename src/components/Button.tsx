import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { getTint, type ColorName } from '../design/colors';
import { radius, spacing } from '../design/layout';
import { createThemedStyles } from '../design/theme';
import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'white',
  secondary: 'text',
  surface: 'accent',
  link: 'accent',
  keep: 'onFill',
  destructive: 'letGo',
  destructiveOutline: 'letGo',
} as const satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  /** Sized to its label, for headers and rows. */
  isCompact?: boolean;
  icon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact = false,
  icon,
  disabled,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      aria-label={accessibilityLabel ?? label}
      style={[styles.button, !isCompact && styles.regular, styles[variant], style]}
    >
      {variant === 'primary' && <BrandGradient />}
      {icon && <Icon name={icon} color={color} size={isCompact ? 16 : 19} />}
      <AppText
        variant={isCompact ? 'detailStrong' : 'bodyStrong'}
        color={color}
        isCentered
        isConstrained
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.tiny,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  regular: { minHeight: 52 },
  primary: {},
  secondary: { backgroundColor: colors.surfaceRaised },
  surface: { backgroundColor: colors.surface },
  link: { justifyContent: 'flex-end', paddingHorizontal: 0, borderRadius: 0 },
  keep: { backgroundColor: colors.keep },
  destructive: { backgroundColor: getTint(colors.letGo) },
  destructiveOutline: { borderWidth: 1.5, borderColor: colors.letGo },
}));
