import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import type { ColorName } from '../../design/colors';
import { radius, spacing } from '../../design/layout';
import { createThemedStyles } from '../../design/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';

interface StatTileProps {
  icon: IconName;
  color: ColorName;
  label: string;
  value: string;
}

export function StatTile({ icon, color, label, value }: StatTileProps): ReactNode {
  const styles = useStyles();
  const iconSize = useIsNarrow() ? 28 : 36;
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
      <IconTile icon={icon} color={color} size={iconSize} />
      <View style={styles.texts}>
        <AppText variant="monoBody">{value}</AppText>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.medium,
    paddingLeft: 10,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
