import { isAdmin } from '@nextword/domain/access';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/joinDetails';
import { Banner, Button, Card, ListRow } from '../ui';
import { AcceptInviteSheet } from './AcceptInviteSheet';

export function InviteCard({ invite, onRejected }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const locationsText = isAdmin(invite)
    ? t('common.allLocations')
    : invite.locationNames.join(', ');

  return (
    <Card>
      <ListRow
        icon="email-open-outline"
        title={invite.practiceName}
        subtitle={joinDetails(t(`roles.${invite.role}`), locationsText)}
      />
      {invite.isExpired ? (
        <Banner
          icon="clock-alert-outline"
          message={t('errors.invite_expired')}
        />
      ) : (
        <Button
          label={t('invites.accept')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <AcceptInviteSheet
          invite={invite}
          onRejected={onRejected}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
