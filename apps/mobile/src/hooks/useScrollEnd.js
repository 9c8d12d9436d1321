import { useRef, useState } from 'react';

// Fractional layout sizes can stop a scroll view short of its end.
const END_TOLERANCE_POINTS = 8;

/**
 * Tracks whether the end of a ScrollView's content has been visible, by scrolling or because the
 * content fits. `hasReachedEnd` is false until the viewport and the content are both measured.
 */
export function useScrollEnd() {
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const metricsRef = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0 });

  function updateMetrics(changes) {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metricsRef.current;
    const isMeasured = viewportHeight > 0 && contentHeight > 0;
    if (isMeasured && offset + viewportHeight >= contentHeight - END_TOLERANCE_POINTS) {
      setHasReachedEnd(true);
    }
  }

  const scrollProps = {
    scrollEventThrottle: 16,
    onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
    onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
    onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
  };

  return { hasReachedEnd, markEndReached: () => setHasReachedEnd(true), scrollProps };
}
