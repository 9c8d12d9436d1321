import { useEffect, useRef, useState } from 'react';
import PagerView from 'react-native-pager-view';

export function Pager({ pageIndex, style, children }) {
  const pagerRef = useRef(null);
  const [initialPage] = useState(pageIndex);

  useEffect(() => {
    pagerRef.current.setPageWithoutAnimation(pageIndex);
  }, [pageIndex]);

  // Without swiping or animation the page order is invisible, so it need not mirror for Arabic.
  return (
    <PagerView
      ref={pagerRef}
      initialPage={initialPage}
      layoutDirection="ltr"
      scrollEnabled={false}
      style={style}
    >
      {children}
    </PagerView>
  );
}
