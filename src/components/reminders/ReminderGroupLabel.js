import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { GroupLabel } from '../ui';

export function ReminderGroupLabel({ group }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <GroupLabel>{t(`reminders.groups.${group}`)}</GroupLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xs },
});
