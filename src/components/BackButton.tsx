import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocalization } from '../i18n/LocalizationProvider';
import { IconButton } from './IconButton';

export function BackButton(): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />
  );
}
