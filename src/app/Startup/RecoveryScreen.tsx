import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useLocalization } from '../../i18n/LocalizationProvider';

/** Shown after a render error. The store lives on, and the navigator restarts from Home. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen hasGlow>
      <EmptyState
        icon="alert"
        iconColor="letGo"
        title={t('error.renderTitle')}
        message={t('error.renderText')}
        action={{ label: t('finished.backHome'), onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
