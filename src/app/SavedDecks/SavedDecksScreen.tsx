import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '../../components/BackButton';
import { DeckOptionsDialog } from '../../components/DeckOptionsDialog';
import { DeckRow } from '../../components/DeckRow';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../design/layout';
import type { Deck } from '../../domain/deck';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { getDeckName, joinLabels } from '../../i18n/labels';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { ScreenProps } from '../../navigation/routes';
import { selectSavedDecks } from '../../store/decks/deckSelectors';

export function SavedDecksScreen({ navigation }: ScreenProps<'SavedDecks'>): ReactNode {
  const { t, formatter } = useLocalization();
  const decks = useFocusedSelector(selectSavedDecks);
  const paddingBottom = useBottomPadding();
  const [optionsDeck, setOptionsDeck] = useState<Deck | null>(null);

  return (
    <Screen>
      <ScreenHeader leading={<BackButton />} title={t('savedDecks.title')} />
      {decks.length === 0 ? (
        <EmptyState
          icon="albums"
          title={t('savedDecks.emptyTitle')}
          message={t('savedDecks.emptyText')}
          action={{ label: t('builder.title'), onPress: () => navigation.replace('DeckBuilder') }}
        />
      ) : (
        <FlashList
          data={decks}
          keyExtractor={(deck) => deck.id}
          // The deck that was just opened moves to the top, where it should be in view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom }}
          renderItem={({ item: deck }) => (
            <View style={styles.row}>
              <View style={styles.deck}>
                <DeckRow deck={deck} onShowOptions={setOptionsDeck} />
              </View>
              <IconButton
                icon="ellipsis-horizontal"
                label={joinLabels([t('savedDecks.options'), getDeckName(deck, t, formatter)])}
                onPress={() => setOptionsDeck(deck)}
              />
            </View>
          )}
        />
      )}
      {optionsDeck && <DeckOptionsDialog deck={optionsDeck} onClose={() => setOptionsDeck(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.screen,
  },
  deck: { flex: 1 },
});
