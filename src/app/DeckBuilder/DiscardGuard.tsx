import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Dialog } from '../../components/Dialog';
import { useLocalization } from '../../i18n/LocalizationProvider';

/** Asks before the user leaves the screen with typed text. */
export function DiscardGuard({ hasTypedText }: { hasTypedText: boolean }): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasTypedText, ({ data: { action } }) => {
    // "Start" replaces the screen after it has saved the text.
    if (action.type === 'REPLACE') navigation.dispatch(action);
    else setBlockedAction(action);
  });

  if (!blockedAction) return null;
  const closeDialog = (): void => setBlockedAction(null);

  return (
    <Dialog
      title={t('builder.discardTitle')}
      message={t('builder.discardText')}
      onClose={closeDialog}
      actions={[
        {
          label: t('builder.discard'),
          variant: 'destructive',
          onPress: () => {
            closeDialog();
            navigation.dispatch(blockedAction);
          },
        },
        { label: t('builder.keepEditing'), variant: 'secondary', onPress: closeDialog },
      ]}
    />
  );
}
