import { Children, useEffect, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';

const Pager = ({ pageIndex, onPageChange, children }) => {
  const { width } = useWindowDimensions();
  const scrollViewRef = useRef(null);

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: pageIndex * width, animated: false });
  }, [pageIndex, width]);

  const reportSettledPage = ({ nativeEvent: { contentOffset } }) => {
    const position = contentOffset.x / width;
    if (Math.abs(position - Math.round(position)) < 0.01) {
      onPageChange(Math.round(position));
    }
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={reportSettledPage}
    >
      {Children.map(children, (page, index) => (
        <View inert={index !== pageIndex} style={[styles.page, { width }]}>
          {page}
        </View>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({ page: { height: '100%' } });

export default Pager;
