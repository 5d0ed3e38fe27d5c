import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSessionState } from '../../hooks/useSession';
import { spacing, useColors } from '../../theme';
import { SyncStatusBar } from '../sync/SyncStatusBar';
import { Row } from '../ui';
import { useContentPadding } from './ContentArea';

export function HeaderBar({ children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { paddingHorizontal } = useContentPadding();
  const isSignedIn = useSessionState(state => state.status === 'active');
  const barStyle = {
    paddingHorizontal,
    paddingTop: insets.top + spacing.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
  };
  return (
    <>
      <Row gap="md" style={[styles.bar, barStyle]}>
        {children}
      </Row>
      {isSignedIn && <SyncStatusBar />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: spacing.md, borderBottomWidth: 1 },
});
