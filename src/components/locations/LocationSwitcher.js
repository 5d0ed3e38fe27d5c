import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocationOptions } from '../../hooks/useLocationOptions';
import { useLocationSwitch } from '../../hooks/useLocationSwitch';
import { useSelector } from '../../hooks/useSync';
import { selectCurrentLocationId } from '../../store/locationSelectors';
import { selectPreference } from '../../store/practiceSelectors';
import { spacing } from '../../theme';
import { Icon, OptionSheet, Text, Touchable } from '../ui';

/** The default is the first location by name, so adding or renaming one would otherwise change it. */
function useStoredDefaultLocation(locationId) {
  const storedId = useSelector(selectPreference, 'locationId');
  const storeLocation = useEffectEvent(useLocationSwitch());

  useEffect(() => {
    if (locationId && !storedId) {
      storeLocation(locationId);
    }
  }, [locationId, storedId]);
}

export function LocationSwitcher() {
  const { t } = useTranslation();
  const options = useLocationOptions();
  const locationId = useSelector(selectCurrentLocationId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const switchLocation = useLocationSwitch();
  const selectedOption = options.find(option => option.value === locationId);
  useStoredDefaultLocation(locationId);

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
          onChange={switchLocation}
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
