import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import type { ColorName } from '../../design/colors';
import { useColor } from '../../design/theme';
import type { SwipeDirection } from '../../domain/swipe';

const ICONS: Record<SwipeDirection, IconName> = {
  left: 'close',
  right: 'checkmark',
  up: 'star',
  down: 'star-outline',
};

interface DirectionIconProps {
  direction: SwipeDirection;
  color: ColorName;
  size: number;
}

export function DirectionIcon({ direction, color, size }: DirectionIconProps): ReactNode {
  const backgroundColor = useColor(color);
  return (
    <View style={styles.icon}>
      <Icon name={ICONS[direction]} color={color} size={size} />
      {/* Ionicons has no crossed-out star. */}
      {direction === 'down' && (
        <View style={[styles.slash, { height: size * 1.15, backgroundColor }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center' },
  slash: { position: 'absolute', width: 1.75, borderRadius: 1, transform: [{ rotate: '-45deg' }] },
});
