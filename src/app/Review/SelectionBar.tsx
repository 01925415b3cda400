import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { spacing } from '../../design/layout';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useLocalization } from '../../i18n/LocalizationProvider';

/** A longer count needs the icon's room. */
const MAX_COUNT_WITH_ICONS = 99;

interface SelectionBarProps {
  selectedCount: number;
  onDelete: () => void;
  onRescue: () => void;
}

export function SelectionBar({ selectedCount, onDelete, onRescue }: SelectionBarProps): ReactNode {
  const { t } = useLocalization();
  const hasIcons = !useIsNarrow() && selectedCount <= MAX_COUNT_WITH_ICONS;
  const disabled = selectedCount === 0;
  return (
    <BottomBar>
      <View style={styles.buttons}>
        <Button
          variant="destructiveOutline"
          icon={hasIcons ? 'trash' : undefined}
          label={t('review.deleteCount', { total: selectedCount })}
          disabled={disabled}
          onPress={onDelete}
          style={styles.button}
        />
        <Button
          variant="keep"
          icon={hasIcons ? 'checkmark' : undefined}
          label={t('review.rescueCount', { total: selectedCount })}
          disabled={disabled}
          onPress={onRescue}
          style={styles.button}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.small },
  button: { flex: 1, paddingHorizontal: spacing.small },
});
