import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, type ColorName } from '../design/colors';
import { radius } from '../design/layout';
import { useColor } from '../design/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconTile({ icon, color = 'accent', size = 36 }: IconTileProps): ReactNode {
  const backgroundColor = getTint(useColor(color));
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.thumbnail },
});
