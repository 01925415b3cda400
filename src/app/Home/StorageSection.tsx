import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CATEGORY_ICONS, SIZE_DESCENDING_ICON } from '../../components/filterIcons';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import type { DeckFilter } from '../../domain/deckFilter';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useOpenDeck } from '../../hooks/useOpenDeck';
import { getFilterName, joinDetails } from '../../i18n/labels';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectShortcutSummary } from '../../store/decks/progressSelectors';

interface StorageRowProps {
  icon: IconName;
  filter: DeckFilter;
}

const SHORTCUTS: readonly StorageRowProps[] = [
  { icon: SIZE_DESCENDING_ICON, filter: { type: 'sizeDescending' } },
  { icon: CATEGORY_ICONS.video, filter: { type: 'category', category: 'video' } },
  { icon: CATEGORY_ICONS.screenshot, filter: { type: 'category', category: 'screenshot' } },
];

function StorageRow({ icon, filter }: StorageRowProps): ReactNode {
  const { t, formatter } = useLocalization();
  const { openShortcut } = useOpenDeck();
  const summary = useFocusedSelector((state) => selectShortcutSummary(state, filter));

  function getSubtitle(): string {
    if (!summary) return t('common.loading');
    if (summary.count === 0) return t('home.nothingLeft');
    return joinDetails([
      t('home.remainingCount', { total: summary.count }),
      formatter.formatSizeEstimate(summary.estimatedBytes),
    ]);
  }

  return (
    <Row
      leading={<IconTile icon={icon} />}
      title={getFilterName(filter, t, formatter)}
      subtitle={getSubtitle()}
      onPress={() => openShortcut(filter)}
    />
  );
}

export function StorageSection(): ReactNode {
  const { t } = useLocalization();
  return (
    <View>
      <SectionHeader title={t('home.freeUpSpace')} />
      <RowGroup>
        {SHORTCUTS.map((shortcut) => (
          <StorageRow key={shortcut.icon} {...shortcut} />
        ))}
      </RowGroup>
    </View>
  );
}
