const LAST_NAME_PARTICLE =
  /^(von|vom|van|zu|zur|de|der|den|del|da|di|dos|du|la|le|el|al|ten|ter)$/i;

export function isLastNameParticle(word) {
  return LAST_NAME_PARTICLE.test(word);
}

/**
 * Splits a combined name into `{ lastName, firstName, isGuess }`. A comma always follows the last
 * name. Without one, `field` ('lastFirstName' or 'firstLastName') gives the order.
 */
export function splitName(text, field) {
  const commaIndex = text.indexOf(',');
  if (commaIndex >= 0) {
    return {
      lastName: text.slice(0, commaIndex).trim(),
      firstName: text.slice(commaIndex + 1).trim(),
      isGuess: false,
    };
  }

  const words = text.split(/\s+/);
  if (field === 'lastFirstName') {
    const lastNameLength =
      words.findIndex(
        (word, index) => index >= words.length - 2 || !isLastNameParticle(word),
      ) + 1;
    return {
      lastName: words.slice(0, lastNameLength).join(' '),
      firstName: words.slice(lastNameLength).join(' '),
      isGuess: words.length - lastNameLength > 1,
    };
  }
  const lastNameIndex = words.findIndex(
    (word, index) =>
      index === words.length - 1 || (index > 0 && isLastNameParticle(word)),
  );
  return {
    lastName: words.slice(lastNameIndex).join(' '),
    firstName: words.slice(0, lastNameIndex).join(' '),
    isGuess: lastNameIndex > 1,
  };
}
