import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors, type ColorName } from '../design/colors';
import { radius, spacing } from '../design/layout';
import { ColorSchemeContext } from '../design/theme';
import type { TextVariant } from '../design/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PhotoBadgeProps {
  icon?: IconName;
  iconColor?: ColorName;
  text?: string;
  textVariant?: TextVariant;
  isLarge?: boolean;
}

/** A dark pill that stays legible on any photo. */
export function PhotoBadge({
  icon,
  iconColor,
  text,
  textVariant = 'monoCaption',
  isLarge = false,
}: PhotoBadgeProps): ReactNode {
  const size = isLarge ? 34 : 24;
  return (
    <ColorSchemeContext value="dark">
      <View
        style={[
          styles.badge,
          { minWidth: size, minHeight: size },
          text !== undefined && { paddingHorizontal: size / 3 },
        ]}
      >
        {icon && <Icon name={icon} color={iconColor} size={size / 2 + 1} />}
        {text && (
          <AppText variant={textVariant} isConstrained numberOfLines={1}>
            {text}
          </AppText>
        )}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    borderRadius: radius.pill,
    backgroundColor: fixedColors.scrim,
  },
});
