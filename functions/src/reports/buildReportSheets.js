import { LABELS } from '../spreadsheets/labels.js';
import { REPORT_LABELS } from './reportLabels.js';

const TEXT_COLUMN_WIDTH = 28;
const MIN_COLUMN_WIDTH = 12;
const FILTER_BUTTON_WIDTH = 4;

function buildColumn(header, type) {
  const minWidth = type === 'text' ? TEXT_COLUMN_WIDTH : MIN_COLUMN_WIDTH;
  return {
    header,
    type,
    width: Math.max(minWidth, header.length + FILTER_BUTTON_WIDTH),
  };
}

function buildSummarySheet(
  statistics,
  { range, locationName, today, language },
) {
  const labels = REPORT_LABELS[language];
  const buildFigureCell = name => ({
    header: labels[name],
    type: 'number',
    value: statistics[name],
  });
  const cells = [
    {
      header: LABELS[language].fields.locationName,
      type: 'text',
      value: locationName ?? labels.allLocations,
    },
    { header: labels.startDate, type: 'date', value: range.startDate },
    { header: labels.endDate, type: 'date', value: range.endDate },
    buildFigureCell('entryCount'),
    buildFigureCell('placementCount'),
    buildFigureCell('averageWaitingDays'),
    buildFigureCell('archivedCount'),
    { header: labels.reportDate, type: 'date', value: today },
    buildFigureCell('stillWaitingCount'),
    buildFigureCell('stillWaitingAverageDays'),
  ];
  return {
    name: labels.summary,
    columns: cells.map(({ header, type }) => buildColumn(header, type)),
    rows: [cells.map(cell => cell.value)],
  };
}

function buildMonthSheet(months, labels) {
  return {
    name: labels.months,
    columns: [
      buildColumn(labels.month, 'text'),
      buildColumn(labels.entryCount, 'number'),
      buildColumn(labels.placementCount, 'number'),
    ],
    rows: months.map(({ month, entryCount, placementCount }) => [
      month.slice(0, 7),
      entryCount,
      placementCount,
    ]),
  };
}

function buildDistributionSheet(
  distribution,
  labels,
  { name, header, valueLabels },
) {
  return {
    name,
    columns: [
      buildColumn(header, 'text'),
      buildColumn(labels.patientCount, 'number'),
      buildColumn(labels.percentage, 'number'),
    ],
    rows: distribution.map(({ value, count, percentage }) => [
      valueLabels[value],
      count,
      percentage,
    ]),
  };
}

/**
 * Returns the result of calculateStatistics as sheets for writeWorkbook.
 *
 * @param {object} options `range`, `today`, `language`, and `locationName` unless all are included.
 */
export function buildReportSheets(statistics, options) {
  const labels = REPORT_LABELS[options.language];
  const { fields, priorities, archiveReasons } = LABELS[options.language];
  return [
    buildSummarySheet(statistics, options),
    buildMonthSheet(statistics.months, labels),
    buildDistributionSheet(statistics.priorityMix, labels, {
      name: labels.priorityMix,
      header: fields.priority,
      valueLabels: priorities,
    }),
    buildDistributionSheet(statistics.archiveReasons, labels, {
      name: labels.archiveReasons,
      header: fields.archiveReason,
      valueLabels: archiveReasons,
    }),
  ];
}
