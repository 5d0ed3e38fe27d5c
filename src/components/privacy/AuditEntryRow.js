import { useTranslation } from 'react-i18next';
import { useAuditTargetName } from '../../hooks/useAuditTargetName';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useMemberNames } from '../../hooks/useMemberNames';
import { joinDetails } from '../../utils/joinDetails';
import { Card, Column, IconTile, Row, Text } from '../ui';
import { AUDIT_APPEARANCES, DEFAULT_AUDIT_APPEARANCE } from './auditAppearance';

/** `onPress` is optional. */
export function AuditEntryRow({ entry, onPress }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const getMemberName = useMemberNames();
  const targetName = useAuditTargetName(entry);

  return (
    <Card accessible testID="audit-entry" onPress={onPress}>
      <Row gap="md">
        <IconTile
          {...(AUDIT_APPEARANCES[entry.action] ?? DEFAULT_AUDIT_APPEARANCE)}
        />
        <Column fill>
          <Text variant="subheading">
            {t([`auditActions.${entry.action}`, 'auditLog.otherAction'])}
          </Text>
          {Boolean(targetName) && <Text>{targetName}</Text>}
          <Text variant="caption" color="secondaryText">
            {joinDetails(
              t('auditLog.byMember', { name: getMemberName(entry.memberId) }),
              formatDateTime(entry.at),
            )}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
