import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { DeckOptionsDialog } from '../../components/DeckOptionsDialog';
import { DeckRow } from '../../components/DeckRow';
import { SectionHeader } from '../../components/SectionHeader';
import type { Deck } from '../../domain/deck';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectSavedDecks } from '../../store/decks/deckSelectors';

const RECENT_DECK_COUNT = 5;

export function RecentDecksSection(): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const decks = useFocusedSelector(selectSavedDecks);
  const [optionsDeck, setOptionsDeck] = useState<Deck | null>(null);
  if (decks.length === 0) return null;

  return (
    <View>
      <SectionHeader
        title={t('home.recentDecks')}
        trailing={
          decks.length > RECENT_DECK_COUNT && (
            <Button
              variant="link"
              isCompact
              label={t('home.seeAll')}
              onPress={() => navigation.navigate('SavedDecks')}
            />
          )
        }
      />
      {decks.slice(0, RECENT_DECK_COUNT).map((deck) => (
        <DeckRow key={deck.id} deck={deck} onShowOptions={setOptionsDeck} />
      ))}
      {optionsDeck && <DeckOptionsDialog deck={optionsDeck} onClose={() => setOptionsDeck(null)} />}
    </View>
  );
}
