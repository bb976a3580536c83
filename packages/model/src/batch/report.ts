// @ts-expect-error Its published types would bring all of Node's globals into the model, the engine and the app.
import Papa from 'papaparse';
import { stampsOf } from '../edit/overlays';
import type { EditSpec } from '../edit/types';
import type { Location } from '../media';
import type { CaptureTime } from '../time/capture';
import { fixClock } from '../time/clockFix';
import { inZone } from '../time/format';
import { instant, toIso, type ZoneRules } from '../time/moment';
import { SECOND_MS } from '../units';
import { nameCell, proseCell } from './reportCells';

const { unparse } = Papa as { unparse(rows: unknown[][], config: { quotes(value: unknown): boolean }): string };

export const REPORT_STATEMENT = 'This report identifies files by their SHA-256. It does not prove when they were made.';

export type ReportRow = {
  name: string;
  status: 'done' | 'failed' | 'left-out';
  output?: string;
  /** As it was read from the file, before the edit's shift. */
  capture?: CaptureTime | null;
  /** The edit as it applies to this file. */
  edit: EditSpec;
  /** Where the file was shot. It is reported only if the export kept it. */
  location?: Location | null;
  sourceSha256?: string;
  outputSha256?: string;
  /** Its error or its warnings, in words. */
  remarks?: readonly string[];
};

export type ReportOptions = {
  keepLocation: boolean;
  rules: ZoneRules;
  /** In the user's language. */ statement?: string;
};

const COLUMNS = [
  'name',
  'output',
  'status',
  'capture_time',
  'time_source',
  'shifted_seconds',
  'latitude',
  'longitude',
  'source_sha256',
  'output_sha256',
  'remarks',
  'about',
] as const;

type Cells = Partial<Record<(typeof COLUMNS)[number], string | number>>;

/** Excel reads a CSV file in the system's code page unless it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';

function timeCells({ edit, capture: inFile = null }: ReportRow, rules: ZoneRules): Cells {
  const styles = stampsOf(edit).map(({ style }) => style);
  const style = styles.find(({ source }) => source === 'fileTime') ?? styles[0];
  if (style && style.source !== 'fileTime' && style.customEpochMs !== undefined) {
    const moment = inZone(instant(style.customEpochMs), style.zone, rules);
    return { capture_time: toIso(moment), time_source: style.source === 'now' ? 'now' : 'typed' };
  }
  const capture = fixClock(inFile, edit.clock);
  if (!capture) return { time_source: 'none' };
  const { moment, source, doubts, shiftedMs } = capture;
  const origin = [
    source === 'corrected' ? 'embedded' : source,
    ...(doubts.includes('clock-shifted') ? ['shifted'] : []),
    ...(doubts.includes('clock-zone-changed') ? ['zone changed'] : []),
  ];
  return {
    capture_time: toIso(moment),
    time_source: origin.join(' + '),
    shifted_seconds: shiftedMs && shiftedMs / SECOND_MS,
  };
}

/** To a tenth of a metre, and never with an exponent. */
const degrees = (value: number): number => Number(value.toFixed(6));

function cellsOf(row: ReportRow, { keepLocation, rules, statement = REPORT_STATEMENT }: ReportOptions): Cells {
  const { name, status, output = '', location, sourceSha256, outputSha256, remarks = [] } = row;
  const isDone = status === 'done';
  return {
    name: nameCell(name),
    status,
    ...timeCells(row, rules),
    ...(isDone && { output: nameCell(output), output_sha256: outputSha256 }),
    ...(isDone &&
      keepLocation &&
      location && { latitude: degrees(location.latitude), longitude: degrees(location.longitude) }),
    source_sha256: sourceSha256,
    remarks: proseCell(remarks.join(' ')),
    // On every row: a line of its own would be taken for a file, or be lost when the table is sorted or filtered.
    about: proseCell(statement),
  };
}

/** The text of a batch's CSV report, to be saved as UTF-8. */
export function batchReport(rows: readonly ReportRow[], options: ReportOptions): string {
  const table = rows.map((row) => cellsOf(row, options)).map((cells) => COLUMNS.map((column) => cells[column]));
  // Where Excel splits at semicolons, quotes keep a name in one cell.
  const quotes = (value: unknown): boolean => typeof value === 'string' && /[;\t]/.test(value);
  return `${BYTE_ORDER_MARK}${unparse([[...COLUMNS], ...table], { quotes })}\r\n`;
}
