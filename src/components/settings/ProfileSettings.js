import { LANGUAGES } from '@nextword/domain/constants';
import { ownNameSchema } from '@nextword/domain/settingsSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOnlineApi } from '../../hooks/useOnlineApi';
import { useSelector } from '../../hooks/useSync';
import { selectMember } from '../../store/practiceSelectors';
import { GroupLabel, ListCard, ListRow, OptionSheet } from '../ui';
import { SettingSheet } from './SettingSheet';

export function ProfileSettings() {
  const { t } = useTranslation();
  const api = useOnlineApi();
  const member = useSelector(selectMember);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const [saveLanguage] = useAsyncAction(language =>
    api.updateDocument('members', member.id, { language }),
  );

  return (
    <>
      <GroupLabel>{t('settings.profile')}</GroupLabel>
      <ListCard>
        <ListRow
          showChevron
          icon="account-outline"
          title={t('fields.memberName')}
          subtitle={member.name}
          onPress={() => setOpenSheet('name')}
        />
        <ListRow
          showChevron
          icon="translate"
          title={t('settings.language')}
          subtitle={t(`languages.${member.language}`)}
          onPress={() => setOpenSheet('language')}
        />
      </ListCard>
      {openSheet === 'name' && (
        <SettingSheet
          title={t('settings.changeName')}
          collectionName="members"
          document={member}
          schema={ownNameSchema}
          name="name"
          type="name"
          label={t('fields.memberName')}
          hint={t('settings.nameHint')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'language' && (
        <OptionSheet
          title={t('settings.language')}
          options={LANGUAGES.map(value => ({
            value,
            label: t(`languages.${value}`),
          }))}
          value={member.language}
          onChange={saveLanguage}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
