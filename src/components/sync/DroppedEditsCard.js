import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useSync } from '../../hooks/useSync';
import { joinDetails } from '../../utils/joinDetails';
import { Button, Card, Column, ListRow, Text } from '../ui';

const REASON_ICONS = {
  deleted: 'delete-outline',
  access_lost: 'map-marker-off-outline',
};

/** Lists the edits whose record is gone. A notice names no patient. */
export function DroppedEditsCard({ notices }) {
  const { t } = useTranslation();
  const sync = useSync();
  const { formatDateTime } = useDateFormatter();
  const [dismissNotices] = useAsyncAction(() =>
    sync.dismissNotices(notices.map(notice => notice.id)),
  );

  return (
    <Card>
      {Object.entries(groupBy(notices, 'reason')).map(([reason, group]) => (
        <Column key={reason} gap="sm">
          <ListRow
            icon={REASON_ICONS[reason]}
            tone="neutral"
            title={t('droppedEdits.title', { count: group.length })}
            subtitle={t(`droppedEdits.reasons.${reason}`)}
          />
          {group.map(({ id, collectionName, createdAt }) => (
            <Text key={id}>
              {joinDetails(
                t(`review.records.${collectionName}`),
                formatDateTime(createdAt),
              )}
            </Text>
          ))}
        </Column>
      ))}
      <Button
        compact
        variant="tonal"
        label={t('droppedEdits.dismiss')}
        onPress={dismissNotices}
      />
    </Card>
  );
}
