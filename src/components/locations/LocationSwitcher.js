import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocationOptions } from '../../hooks/useLocationOptions';
import { useSelector, useSync } from '../../hooks/useSync';
import { selectCurrentLocationId } from '../../store/locationSelectors';
import { spacing } from '../../theme';
import { Icon, OptionSheet, Text, Touchable } from '../ui';

export function LocationSwitcher() {
  const { t } = useTranslation();
  const sync = useSync();
  const options = useLocationOptions();
  const locationId = useSelector(selectCurrentLocationId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [selectLocation] = useAsyncAction(id =>
    sync.setPreference('locationId', id),
  );
  const selectedOption = options.find(option => option.value === locationId);

  if (!selectedOption) {
    return null;
  }
  return (
    <>
      <Touchable
        aria-label={t('common.switchLocation', { name: selectedOption.label })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.switcher}
      >
        <Icon name="map-marker-outline" size={16} color="primary" />
        <Text
          variant="bodyStrong"
          color="primary"
          numberOfLines={1}
          style={styles.name}
        >
          {selectedOption.label}
        </Text>
        <Icon name="chevron-down" size={18} color="primary" />
      </Touchable>
      {isSheetOpen && (
        <OptionSheet
          title={t('fields.locationId')}
          options={options}
          value={locationId}
          onChange={selectLocation}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switcher: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
  name: { flexShrink: 1 },
});
