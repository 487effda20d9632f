import { useMemo, type ReactElement } from 'react';
import { List } from '../../../components/layout/List';
import type { Section } from '../../../domain/shelf/sections';

export interface SectionedProps<Key, Item> {
  sections: readonly Section<Key, Item>[];
  keyOf(item: Item): string;
  query?: unknown;
  header?: ReactElement;
  footer?: ReactElement;
  whenEmpty?: ReactElement;
}

interface Props<Key, Item> extends SectionedProps<Key, Item> {
  columns: number;
  cellInset?: number;
  headingFor(section: Section<Key, Item>): ReactElement;
  /** `place` counts from the start of the item's own section. */
  cellFor(item: Item, place: number, sectionSize: number): ReactElement;
}

/**
 * Headings, each over a grid. Every item is a cell of its own, never part of a
 * row, so it keeps its index and its place in view when the columns change.
 */
export function SectionGrid<Key, Item extends object>({
  sections,
  columns,
  cellInset,
  keyOf,
  headingFor,
  cellFor,
  query,
  header,
  footer,
  whenEmpty,
}: Props<Key, Item>) {
  type Entry = Section<Key, Item> | Item;
  const isHeading = (entry: Entry): entry is Section<Key, Item> =>
    'items' in entry;

  const entries = useMemo(
    () =>
      sections.reduce<Entry[]>(
        (all, section) => all.concat(section, section.items),
        [],
      ),
    [sections],
  );

  function cellAt(item: Item, index: number) {
    let place = index - 1;
    for (const { items } of sections) {
      if (place < items.length) {
        return cellFor(item, place, items.length);
      }
      place -= items.length + 1;
    }
    return null;
  }

  return (
    <List
      data={entries}
      query={query}
      numColumns={columns}
      cellInset={cellInset}
      keyExtractor={entry =>
        isHeading(entry) ? `heading ${entry.key}` : keyOf(entry)
      }
      getItemType={entry => (isHeading(entry) ? 'heading' : 'cell')}
      overrideItemLayout={(layout, entry) => {
        layout.span = isHeading(entry) ? columns : 1;
      }}
      renderItem={({ item, index }) =>
        isHeading(item) ? headingFor(item) : cellAt(item, index)
      }
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ paddingHorizontal: cellInset }}
      ListFooterComponent={footer}
      ListEmptyComponent={whenEmpty}
    />
  );
}
