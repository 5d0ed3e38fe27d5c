import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAuditEntries } from '../../hooks/useAuditEntries';
import { ALL_LOCATIONS } from '../../store/locationSelectors';
import { spacing } from '../../theme';
import { ContentList, StackLayout } from '../layout';
import { FirstSyncBoundary } from '../sync/FirstSyncBoundary';
import { IconButton } from '../ui';
import { AuditEntryRow } from './AuditEntryRow';
import { AuditFilters } from './AuditFilters';
import { AuditLogFooter } from './AuditLogFooter';

export function AuditLog({ initialPatientId = null }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState({
    memberId: null,
    patientId: initialPatientId,
  });
  const auditLog = useAuditEntries(filter);
  const changeFilter = changes => setFilter({ ...filter, ...changes });

  function renderEntry({ item: entry }) {
    const { patientId } = entry;
    const canFilter = patientId !== null && filter.patientId === null;
    return (
      <AuditEntryRow
        entry={entry}
        onPress={canFilter ? () => changeFilter({ patientId }) : undefined}
      />
    );
  }

  return (
    <StackLayout
      title={t('titles.auditLog')}
      actions={
        <IconButton
          icon="refresh"
          label={t('auditLog.refresh')}
          onPress={auditLog.reload}
        />
      }
    >
      {/* Before the first sync has finished, a patient who is not cached would appear as deleted. */}
      <FirstSyncBoundary locationId={ALL_LOCATIONS}>
        <ContentList
          data={auditLog.entries}
          renderItem={renderEntry}
          header={<AuditFilters filter={filter} onChange={changeFilter} />}
          ListFooterComponent={
            <AuditLogFooter
              auditLog={auditLog}
              isFiltered={Boolean(filter.memberId ?? filter.patientId)}
            />
          }
          ListFooterComponentStyle={styles.footer}
        />
      </FirstSyncBoundary>
    </StackLayout>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.sm },
});
