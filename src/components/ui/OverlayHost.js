import { createContext, useMemo, useState } from 'react';
import { Portal } from 'react-native-paper';
import { Column } from './Column';

export const OverlayContext = createContext(null);

/** Shows sheets and dialogs above its children, and hides what they cover from screen readers. */
export function OverlayHost({ children }) {
  const [overlayIds, setOverlayIds] = useState([]);
  const overlayStack = useMemo(
    () => ({ overlayIds, setOverlayIds }),
    [overlayIds],
  );
  return (
    <OverlayContext value={overlayStack}>
      <Portal.Host>
        <Column fill collapsable={false} aria-hidden={overlayIds.length > 0}>
          {children}
        </Column>
      </Portal.Host>
    </OverlayContext>
  );
}
