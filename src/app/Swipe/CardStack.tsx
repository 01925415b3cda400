import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { spacing } from '../../design/layout';
import type { Asset } from '../../domain/asset';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import type { SwipeSession } from '../../store/swipeSession/swipeSessionSlice';
import { CardMenu } from './CardMenu';
import { CardSkeleton } from './CardSkeleton';
import { SwipeCard, type SwipeCardHandle } from './SwipeCard';
import { SwipeControls } from './SwipeControls';
import { NO_DRAG_FEEDBACK, type CardPosition } from './useCardMotion';

interface CardStackProps {
  session: SwipeSession | null;
  showsSize: boolean;
}

/** The mounted cards and the buttons that act on the top one. */
export function CardStack({ session, showsSize }: CardStackProps): ReactNode {
  const [cardSize, handleLayout] = useMeasuredSize();
  const dragFeedback = useSharedValue(NO_DRAG_FEEDBACK);
  const topCardRef = useRef<SwipeCardHandle>(null);
  const [menuAsset, setMenuAsset] = useState<Asset | null>(null);

  const [topAsset, nextAsset] = session?.queue ?? [];
  // In paint order. Keys keep each card mounted as it moves through these positions.
  const cards: [CardPosition, Asset | undefined][] = [
    ['next', nextAsset],
    ['top', topAsset],
    ['swiped', session?.undoSlot?.asset],
  ];

  return (
    <>
      <View style={styles.stack} onLayout={handleLayout}>
        {!topAsset && !session?.isExhausted && <CardSkeleton />}
        {cards.flatMap(([position, asset]) =>
          asset ? (
            <SwipeCard
              key={asset.id}
              ref={position === 'top' ? topCardRef : undefined}
              asset={asset}
              position={position}
              cardSize={cardSize}
              showsSize={showsSize}
              dragFeedback={dragFeedback}
              onShowMenu={setMenuAsset}
            />
          ) : (
            []
          ),
        )}
      </View>
      <SwipeControls
        canSwipe={topAsset !== undefined}
        canUndo={Boolean(session?.undoSlot)}
        dragFeedback={dragFeedback}
        onSwipe={(direction) => topCardRef.current?.commitSwipe(direction)}
      />
      {menuAsset && <CardMenu asset={menuAsset} onClose={() => setMenuAsset(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1, marginHorizontal: spacing.small },
});
