import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, useColors } from '../../theme';
import { Column, IconButton, Text } from '../ui';
import { useBottomPadding } from '../ui/useBottomPadding';
import { BottomInsetContext, useContentPadding } from './ContentArea';
import { HeaderBar } from './HeaderBar';

/** The frame of a screen with a Back button. `footer` stays visible above the keyboard. */
export function StackLayout({ title, actions, footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { paddingHorizontal } = useContentPadding(sizes.formWidth);
  const { paddingBottom, keyboardVerticalOffset } = useBottomPadding();
  const footerStyle = {
    paddingHorizontal,
    paddingBottom,
    backgroundColor: colors.surface,
    borderColor: colors.border,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? keyboardVerticalOffset : 0}
      style={styles.screen}
    >
      <HeaderBar>
        <IconButton
          icon="chevron-left"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <Column fill>
          <Text variant="heading" role="heading" numberOfLines={2}>
            {title}
          </Text>
        </Column>
        {actions}
      </HeaderBar>
      <BottomInsetContext value={footer ? 0 : insets.bottom}>
        {children}
      </BottomInsetContext>
      {footer && <View style={[styles.footer, footerStyle]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { gap: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1 },
});
