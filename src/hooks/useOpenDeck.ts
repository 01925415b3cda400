import { useNavigation } from '@react-navigation/native';

import type { DeckFilter } from '../domain/deckFilter';
import { prepareShortcutDeck, prepareShuffleDeck } from '../store/decks/deckThunks';
import { useAppDispatch } from './useStore';

interface DeckOpeners {
  openShuffle: () => void;
  openShortcut: (filter: DeckFilter) => void;
}

export function useOpenDeck(): DeckOpeners {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return {
    openShuffle: () => navigation.navigate('Swipe', { deckId: dispatch(prepareShuffleDeck()) }),
    openShortcut: (filter) =>
      navigation.navigate('Swipe', { deckId: dispatch(prepareShortcutDeck(filter)) }),
  };
}
