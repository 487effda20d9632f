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

interface Props<Item> extends FlashListProps<Item> {
  /** The list returns to its top when this changes, as a search or a sort does. */
  query?: unknown;
  /** The padding inside each cell's sides, which the margins make room for. */
  cellInset?: number;
}

// It would follow a row to its new place when the order changes.
const STAY_PUT = { disabled: true };

/** A virtualised list within its pane's margins. The same item stays in view through a reflow. */
export function List<Item>({ query, cellInset = 0, ...props }: Props<Item>) {
  const pane = usePane();
  const list = useRef<FlashListRef<Item>>(null);
  const firstInView = useRef(0);

  // Rows would keep the heights that they had in a grid. This has to come before
  // the list's own layout effect, so it cannot be an effect of ours.
  const columns = useRef(props.numColumns);
  if (columns.current !== props.numColumns) {
    columns.current = props.numColumns;
    list.current?.clearLayoutCacheOnUpdate();
  }

  const settling = useReflow(
    `${pane.contentWidth}×${pane.height}/${props.numColumns}`,
    () => {
      if (firstInView.current > 0) {
        list.current?.scrollToIndex({
          index: firstInView.current,
          animated: false,
        });
      }
    },
  );

  useEffect(() => {
    firstInView.current = 0;
    list.current?.scrollToTop({ animated: false });
  }, [query]);

  return (
    <FlashList
      ref={list}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_PUT}
      contentContainerStyle={{
        ...scrollPaddingOf(pane),
        paddingLeft: pane.padding.left - cellInset,
        paddingRight: pane.padding.right - cellInset,
      }}
      onScroll={() => {
        if (!settling.current) {
          firstInView.current = list.current?.getFirstVisibleIndex() ?? 0;
        }
      }}
      {...props}
    />
  );
}
