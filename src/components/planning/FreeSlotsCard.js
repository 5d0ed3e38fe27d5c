import { sumFreeSlots } from '@nextword/domain/capacity';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from '../../hooks/useSync';
import { selectActiveCapacities } from '../../store/therapistSelectors';
import { spacing } from '../../theme';
import { Card, ListRow, Text } from '../ui';

export function FreeSlotsCard({ locationId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const capacities = useSelector(selectActiveCapacities, locationId);

  if (capacities.length === 0) {
    return null;
  }
  return (
    <Card
      onPress={() => navigation.navigate('FillSlot', { locationId })}
      style={styles.card}
    >
      <ListRow
        icon="calendar-search"
        title={t('freeSlots.title', { count: sumFreeSlots(capacities) })}
        subtitle={t('freeSlots.subtitle')}
        trailing={
          <Text variant="bodyStrong" color="primary">
            {t('fillSlot.title')}
          </Text>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
