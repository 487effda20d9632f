import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { usePane } from './contexts';
import { scrollPaddingOf } from './scrollPadding';
import { useReflow } from './useReflow';

// Rows are keyed by index. By id, the list would chase a row that a new order moved.
interface Props<Item> extends Omit<
  FlashListProps<Item>,
  'keyExtractor' | 'numColumns'
> {
  data: readonly Item[];
  /** The list returns to its top when this changes, as a search or a sort does. */
  query?: unknown;
  /** For a grid: how many columns it has, and where an earlier row's first cell is now. */
  grid?: { columns: number; indexOf(earlierRow: Item): number };
}

function firstMostlyShown<Item>(list: FlashListRef<Item>, offset: number) {
  const index = list.getFirstVisibleIndex();
  const { y = 0, height = 0 } = list.getLayout(index) ?? {};
  return list.getFirstItemOffset() + y + height / 2 < offset
    ? index + 1
    : index;
}

/** A virtualised list within its pane's margins. The same item stays in view through a reflow. */
export function List<Item>({ data, query, grid, ...props }: Props<Item>) {
  const pane = usePane();
  const list = useRef<FlashListRef<Item>>(null);
  const anchor = useRef<{ index: number; row?: Item }>({ index: 0 });

  const settling = useReflow(
    `${pane.contentWidth}×${pane.height}/${grid?.columns}`,
    () => {
      const { index, row } = anchor.current;
      if (index > 0 && row) {
        list.current?.scrollToIndex({
          index: grid?.indexOf(row) ?? index,
          animated: false,
        });
      }
    },
  );

  useEffect(() => {
    anchor.current = { index: 0 };
    list.current?.scrollToTop({ animated: false });
  }, [query]);

  return (
    <FlashList
      ref={list}
      data={data}
      contentContainerStyle={scrollPaddingOf(pane)}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onScroll={({ nativeEvent }) => {
        const holdsPlace = settling.current && anchor.current.index > 0;
        if (list.current && !holdsPlace) {
          const index = firstMostlyShown(
            list.current,
            nativeEvent.contentOffset.y,
          );
          anchor.current = { index, row: data[index] };
        }
      }}
      {...props}
    />
  );
}
