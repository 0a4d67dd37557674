import { type ComponentProps, type ComponentRef, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useIsScreenReaderEnabled } from '../../contexts/stateHooks';
import type { VerticalRange } from '../../domain/paragraphLayout';

/** How long the text stays where the user dragged it. */
const MANUAL_SCROLL_PAUSE_MS = 6_000;
/** Fractions of the viewport's height: where a target lands, and how far down it may be before it moves. */
const TARGET_POSITION = 0.2;
const MAX_POSITION = 0.75;

interface AutoScroll {
  scrollViewProps: ComponentProps<typeof ScrollView>;
  scrollToOffset: (offset: number) => void;
  /** Scrolls only when `offset` is out of view and the user has not scrolled recently. */
  followOffset: (offset: number) => void;
  getViewport: () => VerticalRange;
}

/** Offsets are vertical positions in the scroll view's content. */
export function useAutoScroll(): AutoScroll {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const viewport = useRef({ y: 0, height: 0, lastDragTimeMs: 0 });
  const isMotionReduced = useReducedMotion();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  function scrollToOffset(offset: number): void {
    // Scrolling moves a screen reader's focus, which makes it speak over the narration.
    if (isScreenReaderEnabled) return;
    const y = Math.max(0, offset - viewport.current.height * TARGET_POSITION);
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  function followOffset(offset: number): void {
    const { y, height, lastDragTimeMs } = viewport.current;
    const isInView = offset >= y && offset <= y + height * MAX_POSITION;
    if (!isInView && Date.now() - lastDragTimeMs > MANUAL_SCROLL_PAUSE_MS) scrollToOffset(offset);
  }

  function recordDrag(): void {
    viewport.current.lastDragTimeMs = Date.now();
  }

  return {
    scrollToOffset,
    followOffset,
    getViewport: () => viewport.current,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 100,
      onScrollBeginDrag: recordDrag,
      onScrollEndDrag: recordDrag,
      onScroll: ({ nativeEvent }) => {
        viewport.current.y = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      },
    },
  };
}
