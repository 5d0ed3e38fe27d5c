import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, StatusMessage } from '../ui';
import { ContentArea } from './ContentArea';
import { StackLayout } from './StackLayout';

/** Replaces a screen whose record was deleted or moved while it was open. */
export function RecordGoneLayout({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackLayout title={title}>
      <ContentArea>
        <StatusMessage
          icon="file-remove-outline"
          tone="neutral"
          title={t('recordGone.title')}
          message={t('recordGone.message')}
        >
          <Button
            label={t('recordGone.action')}
            variant="tonal"
            onPress={navigation.popToTop}
          />
        </StatusMessage>
      </ContentArea>
    </StackLayout>
  );
}
