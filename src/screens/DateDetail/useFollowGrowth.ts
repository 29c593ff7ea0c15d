import { useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

type Scroller = ScrollViewProps & { ref: RefObject<ScrollView | null> };

/** After `follow`, scrolls by as much as the content grows, so the gift field stays above the keyboard. */
export function useFollowGrowth(): [scroller: Scroller, follow: () => void] {
  const ref = useRef<ScrollView>(null);
  const last = useRef({ offset: 0, height: 0, following: false });

  const scroller: Scroller = {
    ref,
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }) {
      last.current.offset = nativeEvent.contentOffset.y;
    },
    onContentSizeChange(_width, newHeight) {
      const { offset, height, following } = last.current;
      if (following) ref.current?.scrollTo({ y: offset + newHeight - height, animated: false });
      last.current = { offset, height: newHeight, following: false };
    },
  };
  const follow = (): void => {
    last.current.following = true;
  };
  return [scroller, follow];
}
