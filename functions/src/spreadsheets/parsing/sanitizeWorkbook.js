// exceljs throws on namespace prefixes and filtered tables, ignores date1904="true", and exhausts
// memory on large named, validated or merged ranges. It therefore loads a copy with only cell data.
import { posix } from 'node:path';
import { unzipSync, zipSync } from 'fflate';
import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { enforceLimit, MEGABYTE } from './limits.js';
import { parseComments } from './parseComments.js';
import { sanitizeWorksheet } from './sanitizeWorksheet.js';
import { decodeXmlText, findTags } from './xml.js';

const WORKBOOK_PATH = 'xl/workbook.xml';
const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';
const STRINGS_PATH = 'xl/sharedStrings.xml';
const STYLES_PATH = 'xl/styles.xml';
const REQUIRED_PATH_PATTERN =
  /^xl\/(.+\.rels|(workbook|sharedstrings|styles|comments.*|worksheets\/[^/]+)\.xml)$/;

function normalizePath(path) {
  return path.toLowerCase().replaceAll('\\', '/').replace(/^\//, '');
}

/** Returns `readPart(path)`, which gives a part's XML without namespace prefixes, or undefined. */
function openArchive(buffer) {
  let inflatedBytes = 0;
  const entries = unzipSync(buffer, {
    // fflate allocates originalSize bytes and no more, even if the entry inflates further.
    filter({ name, size, originalSize }) {
      const isRequired = REQUIRED_PATH_PATTERN.test(normalizePath(name));
      inflatedBytes += isRequired ? Math.max(size, originalSize) : 0;
      enforceLimit('inflated_too_large', inflatedBytes / MEGABYTE);
      return isRequired;
    },
  });
  const parts = new Map(
    Object.entries(entries).map(([path, bytes]) => [
      normalizePath(path),
      bytes,
    ]),
  );
  return function readPart(path) {
    const bytes = parts.get(normalizePath(path));
    return (
      bytes && new TextDecoder().decode(bytes).replace(/(<\/?)\w+:/g, '$1')
    );
  };
}

/** Returns the `name`, `state` and `path` of each worksheet. Chart sheets are left out. */
function listWorksheets(workbookXml, relationshipsXml) {
  const targets = new Map(
    findTags(relationshipsXml, 'Relationship').map(({ Id, Target }) => [
      Id,
      Target,
    ]),
  );
  return findTags(workbookXml, 'sheet')
    .map(({ id, name, state = 'visible' }) => ({
      name,
      state,
      path: posix.resolve('/xl', targets.get(id) ?? ''),
    }))
    .filter(({ path }) => path.includes('/worksheets/'));
}

function readComments(readPart, worksheetPath) {
  const { dir, base } = posix.parse(worksheetPath);
  const relationship = findTags(
    readPart(`${dir}/_rels/${base}.rels`) ?? '',
    'Relationship',
  ).find(({ Type }) => Type.endsWith('/comments'));
  return parseComments(
    relationship && readPart(posix.resolve(dir, relationship.Target)),
  );
}

// Sheets are numbered, because exceljs throws on names that other programs allow, such as History.
function buildIndexParts(sheets, isDate1904) {
  const sheetTags = sheets.map(
    (sheet, index) =>
      `<sheet name="${index + 1}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  const relationshipTags = sheets.map(
    (sheet, index) =>
      `<Relationship Id="rId${index + 1}" Target="worksheets/sheet${index + 1}.xml"/>`,
  );
  return {
    [WORKBOOK_PATH]: `<workbook><workbookPr date1904="${Number(isDate1904)}"/><sheets>${sheetTags.join('')}</sheets></workbook>`,
    [RELATIONSHIPS_PATH]: `<Relationships>${relationshipTags.join('')}</Relationships>`,
  };
}

// Number formats and fonts come before the end of cellXfs.
function sanitizeStyles(xml = '<styleSheet/>') {
  return xml.replace(/<\/cellXfs>.*/s, '</cellXfs></styleSheet>');
}

/**
 * Returns the sanitized `archive`, and in `sheets` what it leaves out about each of its
 * worksheets. Returns null for a zip file that is not an .xlsx workbook.
 */
export function sanitizeWorkbook(buffer) {
  const readPart = openArchive(buffer);
  const workbookXml = readPart(WORKBOOK_PATH);
  if (!workbookXml) {
    return null;
  }
  const worksheets = uniqBy(
    listWorksheets(workbookXml, readPart(RELATIONSHIPS_PATH)),
    ({ path }) => normalizePath(path),
  );
  enforceLimit('too_many_sheets', worksheets.length);

  const parts = {
    ...buildIndexParts(worksheets, /date1904=["'](1|true)/.test(workbookXml)),
    [STRINGS_PATH]: readPart(STRINGS_PATH) ?? '<sst/>',
    [STYLES_PATH]: sanitizeStyles(readPart(STYLES_PATH)),
  };
  let totalCellCount = 0;
  const sheets = worksheets.map(({ name, state, path }, index) => {
    const { xml, cellCount, ...sheet } = sanitizeWorksheet(readPart(path));
    totalCellCount += cellCount;
    enforceLimit('too_many_cells', totalCellCount);
    parts[`xl/worksheets/sheet${index + 1}.xml`] = xml;
    return {
      ...sheet,
      name: decodeXmlText(name),
      isHidden: state !== 'visible',
      commentsByRowNumber: readComments(readPart, path),
    };
  });
  enforceLimit(
    'cell_data_too_large',
    sumBy(Object.values(parts), 'length') / MEGABYTE,
  );
  const archive = zipSync(
    mapValues(parts, xml => Buffer.from(xml)),
    { level: 0 },
  );
  return { archive, sheets };
}
