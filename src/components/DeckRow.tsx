import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../design/layout';
import { getDeckTotal, type Deck } from '../domain/deck';
import { useAlbumError } from '../hooks/useAlbum';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { getDeckName, joinLabels } from '../i18n/labels';
import { useLocalization } from '../i18n/LocalizationProvider';
import { selectDeckCover, selectRemainingCount } from '../store/decks/deckSelectors';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';
import { Skeleton } from './Skeleton';
import { Thumbnail } from './Thumbnail';
import { Touchable } from './Touchable';

interface DeckRowProps {
  deck: Deck;
  onShowOptions: (deck: Deck) => void;
}

export function DeckRow({ deck, onShowOptions }: DeckRowProps): ReactNode {
  const { t, formatter } = useLocalization();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const albumError = useAlbumError(deck.filter);
  const cover = useFocusedSelector((state) => selectDeckCover(state, deck.filter));
  const remainingCount = useFocusedSelector((state) => selectRemainingCount(state, deck));

  const name = getDeckName(deck, t, formatter);
  const total = getDeckTotal(deck, remainingCount ?? 0);
  const isFinished = remainingCount === 0;
  const errorLabel = albumError && t(`albums.${albumError}`);
  const progress =
    remainingCount !== null &&
    (isFinished
      ? t('savedDecks.finished')
      : t('common.position', { position: deck.cursor, total }));

  function renderStatus(): ReactNode {
    if (errorLabel) {
      return (
        <AppText variant="caption" color="textMuted">
          {errorLabel}
        </AppText>
      );
    }
    if (!progress) return <Skeleton style={styles.skeleton} />;
    if (isFinished) return <ProgressBar value={1} total={1} color="keep" />;
    return <ProgressBar value={deck.cursor} total={total} />;
  }

  return (
    <Touchable
      aria-label={joinLabels([name, errorLabel, progress])}
      accessibilityActions={[{ name: 'longpress', label: t('savedDecks.options') }]}
      onAccessibilityAction={() => onShowOptions(deck)}
      onPress={() => navigation.navigate('Swipe', { deckId: deck.id })}
      onLongPress={() => onShowOptions(deck)}
      style={styles.row}
    >
      <Thumbnail asset={cover} placeholderIcon="albums-outline" style={styles.cover} />
      <View style={styles.body}>
        <View style={!isNarrow && styles.titleLine}>
          <AppText variant="bodyStrong" numberOfLines={isNarrow ? 3 : 2}>
            {name}
          </AppText>
          {progress && (
            <AppText variant="monoCaption" color="textMuted" isConstrained style={styles.progress}>
              {progress}
            </AppText>
          )}
        </View>
        {renderStatus()}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium, paddingVertical: 6 },
  cover: { width: 52, height: 52 },
  body: { flex: 1, gap: 6 },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
  progress: { flexShrink: 0 },
  skeleton: { height: 4 },
});
