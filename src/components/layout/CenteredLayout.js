import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, useColors } from '../../theme';
import { ScrollArea } from '../ui';
import { useContentPadding } from './ContentArea';

/** The frame of a screen without a header, such as sign-in. */
export function CenteredLayout({ footer, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const padding = useContentPadding(sizes.formWidth);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingTop: insets.top, backgroundColor: colors.background },
      ]}
    >
      <ScrollArea
        contentStyle={[
          styles.scrollContent,
          padding,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <View style={styles.content}>{children}</View>
        {footer}
      </ScrollArea>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.lg },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
});
