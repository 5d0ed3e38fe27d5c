import { useContext, useEffect, useRef, useState } from 'react';
import { RevealContext } from './ScrollArea';

/**
 * Returns the props of a View that stays visible while `isEnabled`. iOS does not scroll by itself
 * when the keyboard shrinks the ScrollArea, or when a multiline input grows.
 */
export function useKeepInView(isEnabled) {
  const revealView = useContext(RevealContext);
  const viewRef = useRef(null);
  const [viewHeight, setViewHeight] = useState(0);

  useEffect(() => {
    if (isEnabled) {
      revealView?.(viewRef.current);
    }
  }, [isEnabled, revealView, viewHeight]);

  return {
    ref: viewRef,
    collapsable: false,
    onLayout: ({ nativeEvent }) => setViewHeight(nativeEvent.layout.height),
  };
}
