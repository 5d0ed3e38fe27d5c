// The server sends these texts too, so they are not in the app's locale files. They appear on a
// locked phone, and must name no patient and no diagnosis.

function formatDate(calendarDate) {
  return calendarDate.split('-').reverse().join('.');
}

const TEXT_BUILDERS = {
  en: {
    reminderDue: () => ({
      title: 'A reminder is due',
      body: 'Tap to see whom you wanted to contact.',
    }),
    prescriptionExpiring: ({ validUntil }) => ({
      title: 'A prescription expires soon',
      body: `Treatment must start by ${formatDate(validUntil)}.`,
    }),
    urgentPatientAdded: () => ({
      title: 'An urgent patient was added',
      body: 'Tap to open the new entry on the waiting list.',
    }),
  },
  de: {
    reminderDue: () => ({
      title: 'Eine Erinnerung ist fällig',
      body: 'Tippen Sie, um zu sehen, wen Sie kontaktieren wollten.',
    }),
    prescriptionExpiring: ({ validUntil }) => ({
      title: 'Eine Verordnung läuft bald ab',
      body: `Die Behandlung muss bis zum ${formatDate(validUntil)} beginnen.`,
    }),
    urgentPatientAdded: () => ({
      title: 'Ein dringender Fall wurde aufgenommen',
      body: 'Tippen Sie, um den neuen Eintrag der Warteliste zu öffnen.',
    }),
  },
};

/** Returns `{ title, body }`. */
export function buildNotificationText(event, language) {
  return TEXT_BUILDERS[language][event.kind](event);
}
