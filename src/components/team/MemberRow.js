import { isAdmin } from '@nextword/domain/access';
import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import { selectGrantedLocations } from '../../store/teamSelectors';
import { Avatar, Badge, Card, Column, Icon, Row, Text } from '../ui';
import { MemberStatusBadge } from './MemberStatusBadge';

const ZERO_WIDTH_SPACE = '\u200b';

/** `onPress` is optional. */
export function MemberRow({ member, onPress }) {
  const { name, email, role, status } = member;
  const { t } = useTranslation();
  const isOwnRow = useSelector(state => state.memberId === member.id);
  const locations = useSelector(selectGrantedLocations, member);
  const locationNames = isAdmin(member)
    ? [t('common.allLocations')]
    : locations.map(location => location.name);
  // Lets a long address wrap before the @ instead of inside a word.
  const emailText = email.replace('@', `${ZERO_WIDTH_SPACE}@`);
  const hasName = name !== email;
  const title = hasName ? name : emailText;

  return (
    <Card accessible testID="member-row" onPress={onPress}>
      <Row gap="md">
        <Avatar
          name={name}
          tone={status === 'active' ? 'primary' : 'neutral'}
        />
        <Column fill>
          <Text variant="subheading">
            {isOwnRow ? t('staff.ownName', { name }) : title}
          </Text>
          {hasName && (
            <Text variant="caption" color="secondaryText">
              {emailText}
            </Text>
          )}
        </Column>
        {onPress && <Icon name="dots-vertical" color="secondaryText" />}
      </Row>
      <Row wrap gap="xs">
        <Badge
          tone={isAdmin(member) ? 'info' : 'primary'}
          label={t(`roles.${role}`)}
        />
        {locationNames.map(locationName => (
          <Badge
            key={locationName}
            icon="map-marker-outline"
            label={locationName}
          />
        ))}
        {locationNames.length === 0 && (
          <Badge
            tone="warning"
            icon="map-marker-off-outline"
            label={t('staff.noLocation')}
          />
        )}
        <MemberStatusBadge member={member} />
      </Row>
    </Card>
  );
}
