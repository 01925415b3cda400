import { useNavigation } from '@react-navigation/native';

import type { DeckFilter } from '../domain/deckFilter';
import {
  prepareShortcutDeck,
  prepareShuffleDeck,
  repeatShuffleDeck,
} from '../store/decks/deckThunks';
import { useAppDispatch } from './useStore';

interface DeckOpeners {
  openShuffle: () => void;
  repeatShuffle: () => void;
  openShortcut: (filter: DeckFilter) => void;
}

export function useOpenDeck(): DeckOpeners {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return {
    openShuffle: () => navigation.navigate('Swipe', { deckId: dispatch(prepareShuffleDeck()) }),
    repeatShuffle: () => navigation.navigate('Swipe', { deckId: dispatch(repeatShuffleDeck()) }),
    openShortcut: (filter) =>
      navigation.navigate('Swipe', { deckId: dispatch(prepareShortcutDeck(filter)) }),
  };
}
