import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '../../components/Dialog';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { spacing } from '../../design/layout';
import { useLocalization } from '../../i18n/LocalizationProvider';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  value: Value;
  options: readonly Value[];
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** Shows a setting's value, and opens its options in a dialog. */
export function ChoiceRow<Value extends string>(props: ChoiceRowProps<Value>): ReactNode {
  const { icon, title, value, options, getLabel, onChange } = props;
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);

  return (
    <>
      <Row
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={getLabel(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={title}
          actions={[{ label: t('common.cancel'), variant: 'secondary', onPress: closeDialog }]}
          onClose={closeDialog}
        >
          <View role="radiogroup" aria-label={title} style={styles.options}>
            {options.map((option) => (
              <Row
                key={option}
                role="radio"
                aria-checked={option === value}
                isCompact
                title={getLabel(option)}
                trailing={
                  <Icon
                    name={option === value ? 'checkmark-circle' : 'ellipse-outline'}
                    color={option === value ? 'accent' : 'textMuted'}
                    size={24}
                  />
                }
                onPress={() => {
                  closeDialog();
                  onChange(option);
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -spacing.small },
});
