import { sizes, spacing } from '../../theme';
import { LocationSwitcher } from '../locations/LocationSwitcher';
import { Column, FloatingButton, Text } from '../ui';
import { useBottomPadding } from '../ui/useBottomPadding';
import { BottomInsetContext, useContentPadding } from './ContentArea';
import { HeaderBar } from './HeaderBar';

/** Returns the distance between the floating tab bar and the bottom of the window. */
export function useTabBarOffset() {
  return useBottomPadding().paddingBottom;
}

/** The frame of a tab's screen. `floatingAction` holds the props of an optional FloatingButton. */
export function TabLayout({
  title,
  showLocation = true,
  actions,
  floatingAction,
  children,
}) {
  const bottomInset = useTabBarOffset() + sizes.tabBar;
  const { paddingHorizontal } = useContentPadding();
  return (
    <Column fill>
      <HeaderBar>
        <Column fill>
          <Text variant="headline" role="heading">
            {title}
          </Text>
          {showLocation && <LocationSwitcher />}
        </Column>
        {actions}
      </HeaderBar>
      <BottomInsetContext value={bottomInset}>{children}</BottomInsetContext>
      {floatingAction && (
        <FloatingButton
          right={paddingHorizontal + spacing.xs}
          bottom={bottomInset + spacing.md}
          {...floatingAction}
        />
      )}
    </Column>
  );
}
