import unescape from 'lodash/unescape.js';

const ATTRIBUTE_PATTERN = /\s(?:\w+:)?(\w+)\s*=\s*(?:"([^"]*)"|'([^']*)')/g;

/** Returns the attributes of an XML tag, without namespace prefixes. Values stay escaped. */
export function parseAttributes(tag) {
  const attributes = {};
  // This runs for each cell, and matchAll would copy the pattern on each call.
  let match;
  while ((match = ATTRIBUTE_PATTERN.exec(tag))) {
    const [, name, doubleQuoted, singleQuoted] = match;
    attributes[name] = doubleQuoted ?? singleQuoted;
  }
  return attributes;
}

/** Returns the attributes of each `tagName` element. */
export function findTags(xml, tagName) {
  return (xml.match(new RegExp(`<${tagName}\\s[^<]*`, 'g')) ?? []).map(
    parseAttributes,
  );
}

export function decodeXmlText(text) {
  return text.replace(/&#?\w+;/g, entity =>
    entity[1] === '#'
      ? String.fromCodePoint(Number(`0${entity.slice(2, -1)}`))
      : unescape(entity).replace('&apos;', "'"),
  );
}
