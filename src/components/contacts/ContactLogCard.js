import orderBy from 'lodash/orderBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocument, useSelector } from '../../hooks/useSync';
import { selectPatientContacts } from '../../store/documentSelectors';
import { Card, DividedList, LinkButton, Text } from '../ui';
import { ContactEntry } from './ContactEntry';
import { ContactSheet } from './ContactSheet';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

export function ContactLogCard({ patient }) {
  const { t } = useTranslation();
  const contacts = useSelector(selectPatientContacts, patient.id);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const visibleContacts = orderBy(contacts, 'at', 'desc').slice(0, rowCount);
  const nextPageSize = Math.min(contacts.length - rowCount, PAGE_SIZE);
  // The sheet is outside its row, because a colleague's new contact can unmount the last row.
  const [editedContactId, setEditedContactId] = useState(null);
  const editedContact = useDocument('contacts', editedContactId);

  return (
    <Card title={t('contactLog.title')}>
      {contacts.length === 0 ? (
        <Text color="secondaryText">{t('contactLog.empty')}</Text>
      ) : (
        <DividedList>
          {visibleContacts.map(contact => (
            <ContactEntry
              key={contact.id}
              patient={patient}
              contact={contact}
              onEdit={() => setEditedContactId(contact.id)}
            />
          ))}
          {nextPageSize > 0 && (
            <LinkButton
              label={t('contactLog.showOlder', { count: nextPageSize })}
              onPress={() => setRowCount(rowCount + PAGE_SIZE)}
            />
          )}
        </DividedList>
      )}
      {editedContact && (
        <ContactSheet
          patient={patient}
          contact={editedContact}
          onClose={() => setEditedContactId(null)}
        />
      )}
    </Card>
  );
}
