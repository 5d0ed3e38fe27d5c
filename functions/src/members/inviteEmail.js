import {
  buildInviteUrl,
  getInviteId,
  INVITE_LIFETIME_DAYS,
} from '@nextword/domain/invites';

const TEXT_BUILDERS = {
  en: ({ inviterName, practiceName, email }) => ({
    subject: `Join ${practiceName} on Nextword`,
    heading: `Join ${practiceName}`,
    paragraph: `${inviterName} has invited you to the practice’s waiting list in the Nextword app. Open the invite on your phone and sign in with ${email}.`,
    buttonLabel: 'Open the invite',
    footer: `The invite is valid for ${INVITE_LIFETIME_DAYS} days, and only for this address. If you did not expect it, you can ignore this e-mail.`,
  }),
  de: ({ inviterName, practiceName, email }) => ({
    subject: `Einladung von ${practiceName} zu Nextword`,
    heading: `Einladung von ${practiceName}`,
    paragraph: `${inviterName} lädt Sie zur Warteliste der Praxis in der Nextword-App ein. Öffnen Sie die Einladung auf Ihrem Handy und melden Sie sich mit ${email} an.`,
    buttonLabel: 'Einladung öffnen',
    footer: `Die Einladung gilt ${INVITE_LIFETIME_DAYS} Tage und nur für diese Adresse. Wenn Sie sie nicht erwartet haben, können Sie diese E-Mail ignorieren.`,
  }),
};

/** Returns the parameters of sendEmail, in the language of `inviter`. */
export function buildInviteEmail({ inviter, practice, member, pageUrl }) {
  const { language } = inviter;
  const { buttonLabel, ...texts } = TEXT_BUILDERS[language]({
    inviterName: inviter.name,
    practiceName: practice.name,
    email: member.email,
  });
  const url = buildInviteUrl(pageUrl, {
    practiceId: practice.id,
    inviteId: getInviteId(member),
  });
  return {
    to: member.email,
    language,
    button: { label: buttonLabel, url },
    ...texts,
  };
}
