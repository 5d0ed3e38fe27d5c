import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';

/**
 * Returns the `paddingBottom` that clears the home indicator, and the `keyboardVerticalOffset`
 * that lets an open keyboard cover the part of that padding which it makes unnecessary.
 */
export function useBottomPadding() {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return { paddingBottom, keyboardVerticalOffset: spacing.md - paddingBottom };
}
