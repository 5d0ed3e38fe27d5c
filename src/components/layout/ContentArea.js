import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../../theme';
import { ScrollArea } from '../ui';

/** The height of whatever covers the bottom of the content: the tab bar or the home indicator. */
export const BottomInsetContext = createContext(0);

/** Returns the padding that centres content on a tablet and keeps its last row uncovered. */
export function useContentPadding(maxWidth = sizes.contentWidth) {
  const { width } = useWindowDimensions();
  const bottomInset = useContext(BottomInsetContext);
  return {
    paddingHorizontal: Math.max(spacing.lg, (width - maxWidth) / 2),
    paddingTop: spacing.lg,
    paddingBottom: bottomInset + spacing.lg,
  };
}

/** The scrolling body of a screen. For a list that can be long, use ContentList. */
export function ContentArea({ maxWidth, children }) {
  const padding = useContentPadding(maxWidth);
  return (
    <ScrollArea contentStyle={[padding, { gap: spacing.md }]}>
      {children}
    </ScrollArea>
  );
}
