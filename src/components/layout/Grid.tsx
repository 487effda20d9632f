import {
  useMemo,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import type { Section } from '../../domain/sections';
import { space } from '../../theme/spacing';
import { Column, Row } from '../ui/Stack';
import { List } from './List';

export interface GridContent<Key, Item> {
  sections: readonly Section<Key, Item>[];
  query?: unknown;
  header?: ReactElement;
  footer?: ReactElement;
  whenEmpty?: ReactElement;
}

interface Props<Key, Item> extends GridContent<Key, Item> {
  columns: number;
  headingFor?(section: Section<Key, Item>): ReactElement;
  cellFor(item: Item): ReactElement;
  /** Drawn around each row. `last` is the one that ends its section. */
  RowFrame?: ComponentType<PropsWithChildren<{ last: boolean }>>;
}

/** A section's heading, or its items from `start` on. */
interface Line<Key, Item> {
  section: Section<Key, Item>;
  start: number;
}

const HEADING = -1;

function linesOf<Key, Item>(
  sections: readonly Section<Key, Item>[],
  columns: number,
  headed: boolean,
) {
  const lines: Line<Key, Item>[] = [];
  for (const section of sections) {
    if (headed) {
      lines.push({ section, start: HEADING });
    }
    for (let start = 0; start < section.items.length; start += columns) {
      lines.push({ section, start });
    }
  }
  return lines;
}

/** A `List` of whole rows. FlashList's own grid keeps stale sizes when its columns change. */
export function Grid<Key, Item>({
  sections,
  columns,
  headingFor,
  cellFor,
  RowFrame,
  query,
  header,
  footer,
  whenEmpty,
}: Props<Key, Item>) {
  const headed = headingFor !== undefined;
  const lines = useMemo(
    () => linesOf(sections, columns, headed),
    [sections, columns, headed],
  );

  const indexOf = (earlier: Line<Key, Item>) => {
    const start = Math.max(
      HEADING,
      Math.floor(earlier.start / columns) * columns,
    );
    return lines.findIndex(
      line => line.start === start && line.section.key === earlier.section.key,
    );
  };

  return (
    <List
      data={lines}
      query={query}
      grid={{ columns, indexOf }}
      getItemType={({ start }) => (start === HEADING ? 'heading' : 'row')}
      renderItem={({ item: { section, start } }) => {
        if (headingFor && start === HEADING) {
          return headingFor(section);
        }
        const row = (
          <Row gap="sm" align="stretch" style={styles.row}>
            {Array.from({ length: columns }, (_, column) => {
              const item = section.items[start + column];
              return (
                <Column key={column} fill>
                  {item === undefined ? null : cellFor(item)}
                </Column>
              );
            })}
          </Row>
        );
        const last = start + columns >= section.items.length;
        return RowFrame ? <RowFrame last={last}>{row}</RowFrame> : row;
      }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={whenEmpty}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: space.sm } });
