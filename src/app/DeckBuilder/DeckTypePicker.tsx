import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SIZE_DESCENDING_ICON } from '../../components/filterIcons';
import { OptionTile } from '../../components/OptionTile';
import { TileGrid } from '../../components/TileGrid';
import type { DeckType } from '../../domain/deckDraft';
import { useLocalization } from '../../i18n/LocalizationProvider';

const DECK_TYPES = [
  { type: 'oldest', icon: 'hourglass', titleKey: 'deckName.oldest' },
  { type: 'recent', icon: 'time', titleKey: 'deckName.recent' },
  { type: 'album', icon: 'albums', titleKey: 'builder.album' },
  { type: 'range', icon: 'calendar', titleKey: 'builder.range' },
  { type: 'sizeDescending', icon: SIZE_DESCENDING_ICON, titleKey: 'deckName.sizeDescending' },
] as const;

interface DeckTypePickerProps {
  value: DeckType;
  onChange: (type: DeckType) => void;
}

export function DeckTypePicker({ value, onChange }: DeckTypePickerProps): ReactNode {
  const { t } = useLocalization();
  return (
    <View role="radiogroup" aria-label={t('builder.deckType')}>
      <TileGrid>
        {DECK_TYPES.map(({ type, icon, titleKey }) => (
          <OptionTile
            key={type}
            icon={icon}
            title={t(titleKey)}
            isSelected={type === value}
            onPress={() => onChange(type)}
          />
        ))}
      </TileGrid>
    </View>
  );
}
