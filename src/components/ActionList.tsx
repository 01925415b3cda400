import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../design/layout';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';

export interface ListAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

/** The rows of a menu inside a `Dialog`. */
export function ActionList({ actions }: { actions: readonly ListAction[] }): ReactNode {
  return (
    <View style={styles.list}>
      {actions.map(({ label, icon, isDestructive, onPress }) => (
        <Row
          key={label}
          isCompact
          leading={<IconTile icon={icon} color={isDestructive ? 'letGo' : 'accent'} />}
          title={label}
          titleColor={isDestructive ? 'letGo' : 'text'}
          trailing={null}
          onPress={onPress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.medium, marginVertical: -spacing.tiny },
});
