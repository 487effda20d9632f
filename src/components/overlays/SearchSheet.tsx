import type { ReactElement, ReactNode } from 'react';
import { SearchBox } from '../forms/SearchBox';
import { Band } from '../layout/Band';
import { List } from '../layout/List';
import { EmptyState } from '../ui/EmptyState';
import { Sheet } from './Sheet';

interface Props<Item> {
  title: string;
  search: string;
  onSearch(text: string): void;
  matches: readonly Item[];

  rowFor(item: Item): ReactElement;
  footer?: ReactNode;
}

/** A sheet for picking from a long list. */
export function SearchSheet<Item>({
  search,
  onSearch,
  matches,

  rowFor,
  ...sheet
}: Props<Item>) {
  return (
    <Sheet tall {...sheet}>
      <Band>
        <SearchBox value={search} onChange={onSearch} />
      </Band>
      <List
        data={matches}
        query={search}

        renderItem={({ item }) => rowFor(item)}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No matches"
            message="Try fewer or shorter words."
          />
        }
      />
    </Sheet>
  );
}
