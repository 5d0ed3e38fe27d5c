import { useNavigation } from '@react-navigation/native';
import moment from 'moment-timezone';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOnlineApi } from '../../hooks/useOnlineApi';
import { useCalendar, useSelector } from '../../hooks/useSync';
import { useToast } from '../../hooks/useToast';
import { formatTimeZone, searchTimeZones } from '../../utils/timeZones';
import { ContentList } from '../layout';
import { ListCard, RadioRow, SearchField, StatusMessage, Text } from '../ui';

export function TimeZoneList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { callFunction } = useOnlineApi();
  const { timeZone: currentTimeZone } = useCalendar();
  const now = useSelector(state => state.now);
  const [query, setQuery] = useState('');
  const [pendingTimeZone, setPendingTimeZone] = useState(null);
  const timeZones = useMemo(
    () => searchTimeZones(query, currentTimeZone),
    [query, currentTimeZone],
  );

  const [saveTimeZone, isSaving] = useAsyncAction(async timeZone => {
    setPendingTimeZone(timeZone);
    await callFunction('setTimeZone', { timeZone });
    toast.showSuccess(t('common.saved'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <ContentList
      data={timeZones}
      keyExtractor={timeZone => timeZone}
      header={
        <>
          <Text color="secondaryText">{t('timeZone.explanation')}</Text>
          <SearchField
            placeholder={t('timeZone.search')}
            value={query}
            onChangeText={setQuery}
          />
        </>
      }
      ListEmptyComponent={
        <StatusMessage
          icon="earth-off"
          tone="neutral"
          title={t('timeZone.noResultsTitle')}
          message={t('timeZone.noResultsMessage')}
        />
      }
      renderItem={({ item: timeZone }) => (
        <ListCard>
          <RadioRow
            title={formatTimeZone(timeZone)}
            selected={timeZone === currentTimeZone}
            trailing={
              isSaving && timeZone === pendingTimeZone ? (
                <ActivityIndicator size={18} aria-label={t('common.loading')} />
              ) : (
                <Text color="secondaryText">
                  {moment.tz(now, timeZone).format('HH:mm')}
                </Text>
              )
            }
            onPress={() => saveTimeZone(timeZone)}
          />
        </ListCard>
      )}
    />
  );
}
