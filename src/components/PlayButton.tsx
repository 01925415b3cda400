import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors } from '../design/colors';
import { radius } from '../design/layout';
import { useLocalization } from '../i18n/LocalizationProvider';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Centres itself over its parent. */
export function PlayButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useLocalization();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Touchable aria-label={t('asset.play')} onPress={onPress} style={styles.button}>
        <Icon name="play" color="white" size={34} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 76,
    height: 76,
    // The triangle's visual centre is left of its bounding box's.
    paddingLeft: 4,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: fixedColors.translucentWhite,
    backgroundColor: fixedColors.scrim,
  },
});
