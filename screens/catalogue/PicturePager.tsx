import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, View, type LayoutRectangle } from 'react-native';
import { layout } from '../../styles/layout';

interface PicturePagerProps {
  paths: string[];
  index: number;
  onIndexChange(index: number): void;
  /** Returns content that fills one page. */
  renderPicture(path: string, index: number): ReactElement;
  testID: string;
}

/** Swipes between pictures, and fills its parent. */
export function PicturePager(props: PicturePagerProps): ReactElement {
  const [size, setSize] = useState<LayoutRectangle>();
  return (
    <View
      style={layout.fill}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)
      }
    >
      {size && (
        <MeasuredPager
          key={size.width}
          width={size.width}
          height={size.height}
          {...props}
        />
      )}
    </View>
  );
}

function MeasuredPager({
  paths,
  index,
  onIndexChange,
  renderPicture,
  width,
  height,
  testID,
}: PicturePagerProps & { width: number; height: number }): ReactElement {
  const listRef = useRef<FlatList<string>>(null);
  const [initialIndex] = useState(index);
  const visibleIndex = useRef(index);

  // Follows an index that was set by something other than a swipe.
  useEffect(() => {
    if (index !== visibleIndex.current) {
      visibleIndex.current = index;
      listRef.current?.scrollToOffset({
        offset: index * width,
        animated: false,
      });
    }
  }, [index, width]);

  const handleScroll = (offset: number): void => {
    visibleIndex.current = Math.max(
      0,
      Math.min(Math.round(offset / width), paths.length - 1),
    );
    onIndexChange(visibleIndex.current);
  };

  return (
    <FlatList
      ref={listRef}
      data={paths}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_paths, pageIndex) => ({
        index: pageIndex,
        length: width,
        offset: width * pageIndex,
      })}
      keyExtractor={(_path, pageIndex) => String(pageIndex)}
      renderItem={page => (
        <View style={{ width, height }}>
          {renderPicture(page.item, page.index)}
        </View>
      )}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
      scrollEventThrottle={32}
      testID={testID}
    />
  );
}
