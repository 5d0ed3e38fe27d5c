import partition from 'lodash/partition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminOnly, ContentArea, StackLayout } from '../../components/layout';
import { ActiveLocationRow } from '../../components/locations/ActiveLocationRow';
import { ArchivedLocationRow } from '../../components/locations/ArchivedLocationRow';
import { LocationNameSheet } from '../../components/locations/LocationNameSheet';
import { Button, GroupLabel, ListCard, Text } from '../../components/ui';
import { useSelector } from '../../hooks/useSync';
import { selectPracticeLocations } from '../../store/teamSelectors';

export function LocationsScreen() {
  const { t } = useTranslation();
  const [archivedLocations, activeLocations] = partition(
    useSelector(selectPracticeLocations),
    'archived',
  );
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const title = t('titles.locations');

  return (
    <AdminOnly title={title}>
      <StackLayout
        title={title}
        footer={
          <Button
            icon="plus"
            label={t('locations.add')}
            onPress={() => setIsAddSheetOpen(true)}
          />
        }
      >
        <ContentArea>
          <Text color="secondaryText">{t('locations.explanation')}</Text>
          <ListCard>
            {activeLocations.map(location => (
              <ActiveLocationRow
                key={location.id}
                location={location}
                isOnlyLocation={activeLocations.length === 1}
              />
            ))}
          </ListCard>
          {archivedLocations.length > 0 && (
            <>
              <GroupLabel>{t('states.archived')}</GroupLabel>
              <ListCard>
                {archivedLocations.map(location => (
                  <ArchivedLocationRow key={location.id} location={location} />
                ))}
              </ListCard>
            </>
          )}
        </ContentArea>
        {isAddSheetOpen && (
          <LocationNameSheet onClose={() => setIsAddSheetOpen(false)} />
        )}
      </StackLayout>
    </AdminOnly>
  );
}
