import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../design/layout';
import type { Asset } from '../domain/asset';
import { splitIntoChunks } from '../domain/chunk';

interface GridSection {
  assets: readonly Asset[];
}

type GridItem<Section> =
  | { type: 'header'; key: string; section: Section }
  | { type: 'row'; key: string; assets: readonly Asset[] };

interface AssetGridProps<Section> {
  sections: readonly Section[];
  renderAsset: (asset: Asset) => ReactNode;
  renderSectionHeader?: (section: Section) => ReactNode;
  header?: ReactElement;
  columnCount?: number;
  bottomPadding?: number;
}

function createItems<Section extends GridSection>(
  sections: readonly Section[],
  columnCount: number,
): GridItem<Section>[] {
  return sections.flatMap((section, sectionIndex): GridItem<Section>[] => [
    { type: 'header', key: `${sectionIndex}`, section },
    ...splitIntoChunks(section.assets, columnCount).map((assets, rowIndex) => ({
      type: 'row' as const,
      key: `${sectionIndex}/${rowIndex}`,
      assets,
    })),
  ]);
}

/** A virtualised grid. Its list items are whole rows, so that headers can span all columns. */
export function AssetGrid<Section extends GridSection>({
  sections,
  renderAsset,
  renderSectionHeader,
  header,
  columnCount = 3,
  bottomPadding = spacing.medium,
}: AssetGridProps<Section>): ReactNode {
  function renderItem({ item }: { item: GridItem<Section> }): ReactElement {
    if (item.type === 'header') {
      return <View style={styles.sectionHeader}>{renderSectionHeader?.(item.section)}</View>;
    }
    return (
      <View style={styles.row}>
        {Array.from({ length: columnCount }, (_, columnIndex) => {
          const asset = item.assets[columnIndex];
          return (
            <View key={columnIndex} style={styles.cell}>
              {asset && renderAsset(asset)}
            </View>
          );
        })}
      </View>
    );
  }

  return (
    <FlashList
      data={createItems(sections, columnCount)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingBottom: bottomPadding }}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { minHeight: spacing.tiny, paddingHorizontal: spacing.screen },
  row: {
    flexDirection: 'row',
    gap: spacing.tiny,
    paddingHorizontal: spacing.medium,
    paddingBottom: spacing.tiny,
  },
  cell: { flex: 1 },
});
