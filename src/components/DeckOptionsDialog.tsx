import { useState, type ReactNode } from 'react';

import { truncateDeckName, type Deck } from '../domain/deck';
import { useAppDispatch } from '../hooks/useStore';
import { getDeckName, getFilterName } from '../i18n/labels';
import { useLocalization } from '../i18n/LocalizationProvider';
import { deckDeleted, deckRenamed } from '../store/decks/decksSlice';
import { ActionList } from './ActionList';
import type { ButtonProps } from './Button';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface DeckOptionsDialogProps {
  deck: Deck;
  onClose: () => void;
}

/** Its steps share one modal, because iOS cannot present a modal while another is closing. */
export function DeckOptionsDialog({ deck, onClose }: DeckOptionsDialogProps): ReactNode {
  const { t, formatter } = useLocalization();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const [name, setName] = useState(deck.name);

  const deckName = getDeckName(deck, t, formatter);
  const cancel: ButtonProps = { label: t('common.cancel'), variant: 'secondary', onPress: onClose };

  function renameDeck(): void {
    dispatch(deckRenamed({ deckId: deck.id, name }));
    onClose();
  }

  function deleteDeck(): void {
    dispatch(deckDeleted(deck.id));
    onClose();
  }

  switch (step) {
    case 'menu':
      return (
        <Dialog title={deckName} onClose={onClose} actions={[cancel]}>
          <ActionList
            actions={[
              { label: t('savedDecks.rename'), icon: 'pencil', onPress: () => setStep('rename') },
              {
                label: t('savedDecks.delete'),
                icon: 'trash',
                isDestructive: true,
                onPress: () => setStep('delete'),
              },
            ]}
          />
        </Dialog>
      );
    case 'rename':
      return (
        <Dialog
          title={t('savedDecks.renameTitle')}
          hasInput
          onClose={onClose}
          actions={[{ label: t('savedDecks.save'), onPress: renameDeck }, cancel]}
        >
          <TextField
            autoFocus
            label={t('savedDecks.name')}
            placeholder={getFilterName(deck.filter, t, formatter)}
            value={name}
            onChangeText={(text) => setName(truncateDeckName(text))}
            onSubmitEditing={renameDeck}
          />
        </Dialog>
      );
    case 'delete':
      return (
        <Dialog
          title={t('savedDecks.deleteTitle', { name: deckName })}
          message={t('savedDecks.deleteText')}
          onClose={onClose}
          actions={[
            { label: t('savedDecks.delete'), variant: 'destructive', onPress: deleteDeck },
            cancel,
          ]}
        />
      );
  }
}
