const LAST_NAME_PARTICLE =
  /^(von|vom|van|zu|zur|de|der|den|del|da|di|dos|du|la|le|el|al|ten|ter)$/i;
const TRAILING_REMARK = / ?\([^()]*\)$/;

export function isLastNameParticle(word) {
  return LAST_NAME_PARTICLE.test(word);
}

/**
 * Splits "Paul Klein (dringend)" into `{ name, remark }`. The brackets in "März (2026)" are no
 * remark, because a full name has two words.
 */
export function splitRemark(text) {
  const name = text.replace(TRAILING_REMARK, '');
  return /[\s,]/.test(name)
    ? { name, remark: text.slice(name.length) }
    : { name: text, remark: '' };
}

/**
 * Splits a combined name into `{ lastName, firstName, isGuess }`. A comma always follows the last
 * name. Without one, `field` ('lastFirstName' or 'firstLastName') gives the order. A remark in
 * brackets follows the first name.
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

  const { name, remark } = splitRemark(text);
  const words = name.split(/\s+/);
  if (field === 'lastFirstName') {
    const lastNameLength =
      words.findIndex(
        (word, index) => index >= words.length - 2 || !isLastNameParticle(word),
      ) + 1;
    return {
      lastName: words.slice(0, lastNameLength).join(' '),
      firstName: words.slice(lastNameLength).join(' ') + remark,
      isGuess: words.length - lastNameLength > 1,
    };
  }
  const lastNameIndex = words.findIndex(
    (word, index) =>
      index === words.length - 1 || (index > 0 && isLastNameParticle(word)),
  );
  return {
    lastName: words.slice(lastNameIndex).join(' '),
    firstName: words.slice(0, lastNameIndex).join(' ') + remark,
    isGuess: lastNameIndex > 1,
  };
}
