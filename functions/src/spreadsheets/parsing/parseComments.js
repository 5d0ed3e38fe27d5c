import { decodeXmlText } from './xml.js';

const COMMENT_PATTERN = /<comment\s([^<]*)(.*?)(?=<\/comment>|<comment\s|$)/gs;
const TEXT_RUN_PATTERN = /<t\b[^<>]*>([^<]*)/g;
// Excel begins a threaded comment with a notice for older versions, which ends in this link.
const THREAD_NOTICE = /^\[.*?linkid=870924/s;

/** Maps row numbers to the texts of their cell comments. */
export function parseComments(xml = '') {
  const commentsByRowNumber = new Map();
  for (const [, tag, content] of xml.matchAll(COMMENT_PATTERN)) {
    const rowNumber = Number(tag.match(/\bref=["'][A-Z]+(\d+)/)[1]);
    const runs = [...content.matchAll(TEXT_RUN_PATTERN)].map(([, run]) => run);
    const comments = commentsByRowNumber.get(rowNumber) ?? [];
    comments.push(decodeXmlText(runs.join('')).replace(THREAD_NOTICE, ''));
    commentsByRowNumber.set(rowNumber, comments);
  }
  return commentsByRowNumber;
}
