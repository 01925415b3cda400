import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { DateRangeFields } from '../../components/DateRangeFields';
import { LabeledSection } from '../../components/LabeledSection';
import { spacing } from '../../design/layout';
import { getLastSevenDaysRange } from '../../domain/dateRange';
import { createRangeFilter } from '../../domain/deckFilter';
import { useAppDispatch } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { exclusionFilterAdded } from '../../store/settings/settingsSlice';

export function RangeExclusionForm({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const today = useToday();
  const [range, setRange] = useState(() => getLastSevenDaysRange(today));

  function addFilter(): void {
    dispatch(exclusionFilterAdded(createRangeFilter(range)));
    onClose();
  }

  return (
    <LabeledSection label={t('exclusions.addRange')}>
      <DateRangeFields range={range} onChange={setRange} />
      <Button
        label={t('exclusions.confirmRange')}
        onPress={addFilter}
        style={{ marginTop: spacing.small }}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </LabeledSection>
  );
}
