const TEXTS = {
  en: {
    subject: 'Your Nextword sign-in code',
    heading: 'Your sign-in code',
    paragraph:
      'Enter this code in the Nextword app. It is valid for 10 minutes.',
    footer:
      'If you did not ask for a code, you can ignore this e-mail. Never pass the code on.',
  },
  de: {
    subject: 'Ihr Anmeldecode für Nextword',
    heading: 'Ihr Anmeldecode',
    paragraph:
      'Geben Sie diesen Code in der Nextword-App ein. Er ist 10 Minuten gültig.',
    footer:
      'Wenn Sie keinen Code angefordert haben, können Sie diese E-Mail ignorieren. Geben Sie den Code nie weiter.',
  },
};

export function buildCodeEmail({ email, language, code }) {
  return { to: email, language, code, ...TEXTS[language] };
}
