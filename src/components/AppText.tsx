import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../design/colors';
import { useColor } from '../design/theme';
import { MAX_FONT_SCALE, typography, type TextVariant } from '../design/typography';

const MIN_DISPLAY_FONT_SIZE = 22;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** The text sits in a space of fixed size, so it grows less with the system text size. */
  isConstrained?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isConstrained = typography[variant].fontSize >= MIN_DISPLAY_FONT_SIZE,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colorValue = useColor(color);
  return (
    <Text
      maxFontSizeMultiplier={isConstrained ? MAX_FONT_SCALE.constrained : MAX_FONT_SCALE.default}
      // Both keep a centred sentence from ending on a line of one word.
      lineBreakStrategyIOS={isCentered ? 'standard' : undefined}
      textBreakStrategy={isCentered ? 'balanced' : undefined}
      style={[
        typography[variant],
        { color: colorValue, flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
