import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type NativeScrollEvent } from 'react-native';
import { layout } from '../../styles/layout';

interface PicturePagerProps {
  paths: string[];
  index: number;
  onIndexChange(index: number): void;
  /** Returns content that fills one page. */
  renderPicture(path: string, index: number): ReactElement;
  testID: string;
}

/** Swipes between pictures, and fills its parent. Only the current picture and its neighbours load. */
export function PicturePager({
  paths,
  index,
  onIndexChange,
  renderPicture,
  testID,
}: PicturePagerProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const visibleIndex = useRef(index);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  // Follows an index that was set by something other than a swipe.
  useEffect(() => {
    if (index !== visibleIndex.current) {
      visibleIndex.current = index;
      scrollRef.current?.scrollTo({ x: index * width, animated: false });
    }
  }, [index, width]);

  const handleScroll = ({
    contentOffset,
    layoutMeasurement,
  }: NativeScrollEvent): void => {
    // While the view is resized or removed, its offset belongs to another page width.
    if (width > 0 && Math.abs(layoutMeasurement.width - width) < 1) {
      const pageIndex = Math.round(contentOffset.x / width);
      visibleIndex.current = Math.max(0, Math.min(pageIndex, paths.length - 1));
      onIndexChange(visibleIndex.current);
    }
  };

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onContentSizeChange={() =>
        scrollRef.current?.scrollTo({ x: index * width, animated: false })
      }
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
      style={layout.fill}
      testID={testID}
    >
      {paths.map((path, pageIndex) => (
        <View key={pageIndex} style={{ width, height }}>
          {Math.abs(pageIndex - index) <= 1 && renderPicture(path, pageIndex)}
        </View>
      ))}
    </ScrollView>
  );
}
