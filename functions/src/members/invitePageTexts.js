export const INVITE_PAGE_TEXTS = {
  en: {
    about: 'Nextword is the waiting list for speech therapy practices.',
    openApp: 'Open Nextword',
    buildValidTexts: practiceName => ({
      heading: `Join ${practiceName}`,
      paragraph:
        'Open the app and sign in with the address that received the invite.',
      footer:
        'Nothing happens? Install Nextword on your phone and sign in there. You will see the invite without this link.',
    }),
    accepted: {
      heading: 'This invite has been accepted',
      paragraph: 'Open the app and sign in to continue.',
    },
    expired: {
      heading: 'This invite has expired',
      paragraph: 'Ask an admin of the practice to send it again.',
    },
    replaced: {
      heading: 'There is a newer invite',
      paragraph: 'Use the link in the newest e-mail from the practice.',
    },
    revoked: {
      heading: 'This invite is no longer valid',
      paragraph: 'Ask an admin of the practice for a new one.',
    },
    malformed: {
      heading: 'This link is incomplete',
      paragraph: 'Open it with the button in the invite e-mail.',
    },
  },
  de: {
    about: 'Nextword ist die Warteliste für logopädische Praxen.',
    openApp: 'Nextword öffnen',
    buildValidTexts: practiceName => ({
      heading: `Einladung von ${practiceName}`,
      paragraph:
        'Öffnen Sie die App und melden Sie sich mit der Adresse aus der Einladung an.',
      footer:
        'Es passiert nichts? Installieren Sie Nextword auf Ihrem Handy und melden Sie sich dort an. Sie sehen die Einladung auch ohne diesen Link.',
    }),
    accepted: {
      heading: 'Diese Einladung wurde angenommen',
      paragraph: 'Öffnen Sie die App und melden Sie sich an.',
    },
    expired: {
      heading: 'Diese Einladung ist abgelaufen',
      paragraph: 'Bitten Sie einen Admin der Praxis, sie erneut zu senden.',
    },
    replaced: {
      heading: 'Es gibt eine neuere Einladung',
      paragraph: 'Verwenden Sie den Link aus der neuesten E-Mail der Praxis.',
    },
    revoked: {
      heading: 'Diese Einladung gilt nicht mehr',
      paragraph: 'Bitten Sie einen Admin der Praxis um eine neue.',
    },
    malformed: {
      heading: 'Dieser Link ist unvollständig',
      paragraph: 'Öffnen Sie ihn über die Schaltfläche in der Einladung.',
    },
  },
};
