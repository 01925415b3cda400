import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { RowSkeleton } from '../../components/RowSkeleton';
import { Thumbnail } from '../../components/Thumbnail';
import { spacing } from '../../design/layout';
import { createThemedStyles } from '../../design/theme';
import type { DeckQuery } from '../../domain/deck';
import { useAlbumError } from '../../hooks/useAlbum';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useAppSelector } from '../../hooks/useStore';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectPreviewCards, selectRemainingSummary } from '../../store/decks/deckSelectors';

const THUMBNAIL_SIZE = 44;

function MatchPreview({ query }: { query: DeckQuery }): ReactNode {
  const styles = useStyles();
  const { t, formatter } = useLocalization();
  const hasLargeText = useHasLargeText();
  const summary = useAppSelector((state) => selectRemainingSummary(state, query));
  const cards = useAppSelector((state) => selectPreviewCards(state, query));
  const albumError = useAlbumError(query.filter);
  if (albumError)
    return (
      <AppText variant="detailStrong" isConstrained>
        {t(`albums.${albumError}`)}
      </AppText>
    );
  if (!summary) return <RowSkeleton thumbnailSize={THUMBNAIL_SIZE} />;

  const { count, estimatedBytes } = summary;
  const { filter } = query;
  const detail =
    filter.type === 'range'
      ? formatter.formatRangeBounds(filter)
      : count > 0 && formatter.formatSizeEstimate(estimatedBytes);

  return (
    <>
      <View style={[styles.thumbnails, hasLargeText && styles.hidden]}>
        {count === 0 && (
          <Thumbnail asset={undefined} placeholderIcon="search" style={styles.thumbnail} />
        )}
        {cards.map((asset, index) => (
          <Thumbnail
            key={asset.id}
            asset={asset}
            style={[styles.thumbnail, index > 0 && styles.overlappingThumbnail]}
          />
        ))}
      </View>
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="detailStrong" isConstrained>
          {count === 0 ? t('builder.noMatch') : t('builder.matchCount', { count })}
        </AppText>
        {detail && (
          <AppText variant="caption" color="textMuted" isConstrained>
            {detail}
          </AppText>
        )}
      </View>
    </>
  );
}

interface BuilderFooterProps {
  /** Null while the choices are incomplete. */
  query: DeckQuery | null;
  onStart: (query: DeckQuery) => void;
}

export function BuilderFooter({ query, onStart }: BuilderFooterProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const canStart = useAppSelector((state) =>
    Boolean(query && selectRemainingSummary(state, query)?.count),
  );
  return (
    <BottomBar>
      {query ? (
        <View style={styles.preview}>
          <MatchPreview query={query} />
        </View>
      ) : (
        <AppText variant="detail" color="textMuted" isCentered isConstrained>
          {t('builder.pickAlbum')}
        </AppText>
      )}
      <Button
        label={t('common.start')}
        disabled={!canStart}
        onPress={() => query && onStart(query)}
      />
    </BottomBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  thumbnails: { flexDirection: 'row' },
  hidden: { display: 'none' },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderWidth: 2,
    borderColor: colors.background,
  },
  overlappingThumbnail: { marginLeft: -20 },
  texts: { flex: 1 },
}));
