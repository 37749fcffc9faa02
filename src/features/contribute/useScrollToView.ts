import { useCallback, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { useIsReducedMotion } from '../../hooks/useIsReducedMotion';

/** `contentRef` belongs on a view near the top of the scroll view's content. */
export function useScrollToView() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isReducedMotion = useIsReducedMotion();
  const scrollToView = useCallback(
    (view: View | null, { animated } = { animated: !isReducedMotion }) => {
      if (contentRef.current) {
        // Whatever precedes the content view becomes the margin above `view`.
        view?.measureLayout(contentRef.current, (_x, y) =>
          scrollRef.current?.scrollTo({ y, animated }),
        );
      }
    },
    [isReducedMotion],
  );
  return { scrollRef, contentRef, scrollToView };
}
