import Papa from 'papaparse';
import {i18n} from '../../i18n';
import type {EventType, ExportRow} from '../../services/generatedApi';
import {formatTime, toIsoDate} from '../../utils/dates';
import {formatPhone} from '../../utils/phone';

const NEWLINE = '\r\n';
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;
/** Where the list separator is a semicolon, a spreadsheet starts a new cell after each one. */
const FORMULA_AFTER_SEMICOLON = /;(?=[\s"]*[=+\-@＝＋－＠])/g;
/** Without a prefix, a spreadsheet reads 004821 and 12E3 as numbers, and 12-3 as a date. */
const NUMERIC_TEXT = /^\d[\d /.,:%Ee-]*$/;

type Cell = string | number | null;

function formatText(text: string | null): Cell {
  return (
    text &&
    text.replace(/\s+/g, ' ').replace(FORMULA_AFTER_SEMICOLON, ";'").replace(NUMERIC_TEXT, '#$&')
  );
}

function formatEventTimes({events}: ExportRow, eventType: string): string {
  return events
    .filter(({type}) => type === eventType)
    .map(({at}) => `${toIsoDate(at)} ${formatTime(at)}`)
    .join(' | ');
}

/** Fixes the columns and the language of one file, whose rows are then formatted page by page. */
export function createCsvFormatter() {
  const titles = i18n.t('export:columns', {returnObjects: true});
  const labels = i18n.t('export:values', {returnObjects: true});
  const eventTitles: Record<EventType, string> = i18n.t('export:eventColumns', {
    returnObjects: true,
  });

  const columns: [title: string, getCell: (row: ExportRow) => Cell][] = [
    [titles.code, row => row.code],
    [titles.status, row => labels[row.status]],
    [titles.condition, row => row.condition && labels[row.condition]],
    [titles.description, row => formatText(row.description)],
    [titles.buyerName, row => formatText(row.buyerName)],
    // The spaces keep a phone as text, with its leading zero.
    [titles.buyerPhone, row => formatPhone(row.buyerPhone)],
    [titles.declaredValueTzs, row => row.declaredValueTzs],
    [titles.destinationCity, row => formatText(row.destinationCity)],
    [titles.mode, row => labels[row.mode]],
    [titles.carrierPhone, row => row.carrierPhone && formatPhone(row.carrierPhone)],
    [titles.office, row => formatText(row.office)],
    [titles.waybillNumber, row => formatText(row.waybillNumber)],
    [titles.etaDate, row => row.etaDate],
    [titles.changeCount, row => row.changeCount],
    [titles.damageNote, row => formatText(row.damageNote)],
    [titles.noShowReason, row => row.noShowReason && labels[row.noShowReason]],
    [titles.publicUrl, row => row.publicUrl],
  ];
  for (const [eventType, title] of Object.entries(eventTitles)) {
    columns.push([title, row => formatEventTimes(row, eventType)]);
  }

  function formatLines(lines: Cell[][]): string {
    if (lines.length === 0) return '';
    return Papa.unparse(lines, {newline: NEWLINE, escapeFormulae: FORMULA_START}) + NEWLINE;
  }

  return {
    header: Papa.BYTE_ORDER_MARK + formatLines([columns.map(([title]) => title)]),
    formatRows: (rows: ExportRow[]) =>
      formatLines(rows.map(row => columns.map(([, getCell]) => getCell(row)))),
  };
}
