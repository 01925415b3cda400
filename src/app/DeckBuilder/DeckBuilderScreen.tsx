import { useMemo, useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type TextInputInstance } from 'react-native';

import { BackButton } from '../../components/BackButton';
import { LibraryBanners } from '../../components/LibraryBanners';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { spacing } from '../../design/layout';
import { truncateDeckName, type DeckQuery } from '../../domain/deck';
import { createDeckDraft, getDraftFilter } from '../../domain/deckDraft';
import { useAppDispatch } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { getFilterName } from '../../i18n/labels';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { ScreenProps } from '../../navigation/routes';
import { createDraftQuery } from '../../store/decks/deckSelectors';
import { saveDeck } from '../../store/decks/deckThunks';
import { BuilderFooter } from './BuilderFooter';
import { CollectionPicker } from './CollectionPicker';
import { DeckTypePicker } from './DeckTypePicker';
import { DiscardGuard } from './DiscardGuard';
import { FormScrollView } from './FormScrollView';
import { PeriodPicker } from './PeriodPicker';
import { SelectedCollection } from './SelectedCollection';

export function DeckBuilderScreen({ navigation }: ScreenProps<'DeckBuilder'>): ReactNode {
  const { t, formatter } = useLocalization();
  const dispatch = useAppDispatch();
  const today = useToday();
  const [draft, setDraft] = useState(() => createDeckDraft(today));
  const [name, setName] = useState('');
  const [includeSwiped, setIncludeSwiped] = useState(false);
  const nameInputRef = useRef<TextInputInstance>(null);

  // The count is cached by the filter's identity, so typing a name must not create a new one.
  const query = useMemo(() => {
    const filter = getDraftFilter(draft, today);
    return filter && createDraftQuery(filter, includeSwiped);
  }, [draft, today, includeSwiped]);

  function startDeck({ filter }: DeckQuery): void {
    navigation.replace('Swipe', { deckId: dispatch(saveDeck({ name, filter, includeSwiped })) });
  }

  const typePicker = (
    <DeckTypePicker value={draft.type} onChange={(type) => setDraft({ ...draft, type })} />
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen>
        <ScreenHeader leading={<BackButton />} title={t('builder.title')} />
        {query ? (
          <FormScrollView inputRef={nameInputRef}>
            <LibraryBanners />
            <View style={styles.form}>
              {typePicker}
              {draft.type === 'range' && (
                <PeriodPicker
                  period={draft.period}
                  onChange={(period) => setDraft({ ...draft, period })}
                />
              )}
              {draft.type === 'album' && draft.collection && (
                <SelectedCollection
                  collection={draft.collection}
                  onClear={() => setDraft({ ...draft, collection: null })}
                />
              )}
              <TextField
                ref={nameInputRef}
                label={t('builder.name')}
                placeholder={getFilterName(query.filter, t, formatter)}
                value={name}
                onChangeText={(text) => setName(truncateDeckName(text))}
              />
              <RowGroup>
                <SwitchRow
                  title={t('builder.includeSwiped')}
                  value={includeSwiped}
                  onChange={setIncludeSwiped}
                />
              </RowGroup>
            </View>
          </FormScrollView>
        ) : (
          <CollectionPicker
            header={typePicker}
            onSelect={(collection) => setDraft({ ...draft, collection })}
          />
        )}
        <BuilderFooter query={query} onStart={startDeck} />
        <DiscardGuard hasTypedText={name.trim() !== ''} />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  form: { gap: spacing.large, paddingHorizontal: spacing.screen, paddingBottom: spacing.screen },
});
