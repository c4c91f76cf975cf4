import { useEffect, useRef, useState } from 'react';

const RETRY_DELAY_MS = 50;

/**
 * Returns `scrollToRow(index)` and the props that it needs on a FlatList. A
 * request does not apply once `rowCount` has changed.
 */
export const useRowScroll = rowCount => {
  const listRef = useRef(null);
  const retryTimerRef = useRef(null);
  const [request, setRequest] = useState(null);

  // An effect runs after a sheet has closed, which can move focus and so scroll.
  useEffect(() => {
    if (request?.rowCount === rowCount) {
      listRef.current.scrollToIndex({
        index: request.index,
        viewPosition: 0.5,
        animated: false,
      });
      return () => clearTimeout(retryTimerRef.current);
    }
  }, [request, rowCount]);

  const scrollToRow = index => setRequest({ index, rowCount });

  // Rows differ in height, so the list must render a row before it can reach it.
  const approachRow = ({ index, averageItemLength }) => {
    listRef.current.scrollToOffset({
      offset: index * averageItemLength,
      animated: false,
    });
    retryTimerRef.current = setTimeout(
      () => scrollToRow(index),
      RETRY_DELAY_MS,
    );
  };

  return {
    scrollToRow,
    scrollProps: { ref: listRef, onScrollToIndexFailed: approachRow },
  };
};
