import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';

/** Swipeable pages, controlled by `pageIndex`. */
const Pager = ({ pageIndex, onPageChange, children }) => {
  const pagerRef = useRef(null);
  const [initialIndex] = useState(pageIndex);
  const nativeIndexRef = useRef(pageIndex);

  useEffect(() => {
    // After a swipe the page is already there, and a command would cut its animation.
    if (pageIndex !== nativeIndexRef.current) {
      nativeIndexRef.current = pageIndex;
      pagerRef.current.setPageWithoutAnimation(pageIndex);
    }
  }, [pageIndex]);

  const reportPage = ({ nativeEvent: { position } }) => {
    nativeIndexRef.current = position;
    onPageChange(position);
  };

  return (
    <PagerView
      ref={pagerRef}
      initialPage={initialIndex}
      onPageSelected={reportPage}
      style={styles.pager}
    >
      {children}
    </PagerView>
  );
};

const styles = StyleSheet.create({ pager: { flex: 1 } });

export default Pager;
