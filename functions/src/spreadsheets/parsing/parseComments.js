import { getColumnNumber } from './columnLetters.js';
import { decodeXmlText } from './xml.js';

const COMMENT_PATTERN = /<comment\s([^<]*)(.*?)(?=<\/comment>|<comment\s|$)/gs;
const TEXT_RUN_PATTERN = /<t\b[^<>]*>([^<]*)/g;
// Excel begins a threaded comment with a notice for older versions, which ends in this link.
const THREAD_NOTICE = /^\[.*?linkid=870924/s;

/** Maps row numbers to their cell comments, each `{ columnNumber, text }`. */
export function parseComments(xml = '') {
  const commentsByRowNumber = new Map();
  for (const [, tag, content] of xml.matchAll(COMMENT_PATTERN)) {
    const [, letters, digits] = tag.match(/\bref=["']([A-Z]+)(\d+)/);
    const rowNumber = Number(digits);
    const runs = [...content.matchAll(TEXT_RUN_PATTERN)].map(([, run]) => run);
    const comments = commentsByRowNumber.get(rowNumber) ?? [];
    comments.push({
      columnNumber: getColumnNumber(letters),
      text: decodeXmlText(runs.join('')).replace(THREAD_NOTICE, ''),
    });
    commentsByRowNumber.set(rowNumber, comments);
  }
  return commentsByRowNumber;
}
