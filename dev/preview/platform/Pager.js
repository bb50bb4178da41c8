import { Children, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

const Pager = ({ ref, style, initialPage = 0, onPageChange, children }) => {
  const scrollViewRef = useRef(null);
  const pageIndexRef = useRef(initialPage);

  const scrollToPage = index => {
    const element = scrollViewRef.current.getScrollableNode();
    element.scrollLeft = index * element.clientWidth;
  };

  useImperativeHandle(ref, () => ({ setPage: scrollToPage }));
  useLayoutEffect(() => scrollToPage(pageIndexRef.current), []);

  const handleScroll = ({ nativeEvent }) => {
    const { contentOffset, layoutMeasurement } = nativeEvent;
    const index = Math.round(contentOffset.x / layoutMeasurement.width);
    if (layoutMeasurement.width > 0 && index !== pageIndexRef.current) {
      pageIndexRef.current = index;
      onPageChange?.(index);
    }
  };

  return (
    <View style={style}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        style={styles.scrollView}
        contentContainerStyle={styles.pages}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        testID="pager"
      >
        {Children.toArray(children).map(page => (
          <View key={page.key} style={styles.page}>
            {page}
          </View>
        ))}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  scrollView: { scrollSnapType: 'x mandatory' },
  pages: { width: '100%' },
  // A grid stretches its child to the page, as the native pager does.
  page: {
    display: 'grid',
    alignContent: 'stretch',
    width: '100%',
    scrollSnapAlign: 'start',
  },
});

export default Pager;
