export const AUDIT_APPEARANCES = {
  patient_read: { icon: 'eye-outline', tone: 'primary' },
  patient_moved: { icon: 'swap-horizontal', tone: 'info' },
  patient_exported: { icon: 'export-variant', tone: 'warning' },
  patient_deleted: { icon: 'delete-outline', tone: 'error' },
  prescription_deleted: { icon: 'delete-outline', tone: 'error' },
  contact_deleted: { icon: 'delete-outline', tone: 'error' },
  patients_imported: { icon: 'tray-arrow-down', tone: 'success' },
  patients_exported: { icon: 'export-variant', tone: 'warning' },
  report_exported: { icon: 'export-variant', tone: 'warning' },
  therapist_moved: { icon: 'swap-horizontal', tone: 'info' },
  member_invited: { icon: 'email-outline', tone: 'info' },
  invite_revoked: { icon: 'email-remove-outline', tone: 'neutral' },
  invite_accepted: { icon: 'account-check-outline', tone: 'success' },
  member_updated: { icon: 'account-edit-outline', tone: 'info' },
  member_disabled: { icon: 'account-off-outline', tone: 'error' },
  member_enabled: { icon: 'account-check-outline', tone: 'success' },
  account_exported: { icon: 'export-variant', tone: 'warning' },
  account_deleted: { icon: 'account-remove-outline', tone: 'error' },
  location_added: { icon: 'map-marker-plus-outline', tone: 'success' },
  location_renamed: { icon: 'map-marker-outline', tone: 'info' },
  location_archived: { icon: 'map-marker-off-outline', tone: 'neutral' },
  location_restored: { icon: 'map-marker-check-outline', tone: 'success' },
};

/** For an action that a newer server writes. */
export const DEFAULT_AUDIT_APPEARANCE = { icon: 'history', tone: 'neutral' };
