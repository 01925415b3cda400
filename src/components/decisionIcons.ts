import type { DecisionAction } from '../domain/decision';
import type { IconName } from './Icon';

export const DECISION_ICONS: Record<DecisionAction, IconName> = {
  keep: 'checkmark-circle',
  letGo: 'trash',
};
