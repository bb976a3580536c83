import { batchReport, deviceZone, itemEdit, type ReportRow } from '@video-stamp/model';
import { recordOf } from '../../../data/batchQueue';
import type { Project } from '../../../data/projects.types';
import { i18n, noticeText, problemText } from '../../../i18n';
import type { Row } from './Row';

/** A file's problem or its notices, in words. */
export const remarksOf = ({ problem, stored }: Row): string[] =>
  problem ? [problemText(problem)] : [...new Set(recordOf(stored)?.notices.map(noticeText))];

function reportRow(row: Row, { edit }: Project): ReportRow {
  const { item, stored, status } = row;
  const info = item.source?.info;
  return {
    name: item.name,
    status: status === 'waiting' ? 'failed' : status,
    output: stored.outputName ?? undefined,
    capture: info?.capture,
    edit: info ? itemEdit(edit, item.adjustments, info) : { ...edit, overlays: [] },
    location: info?.location,
    sourceSha256: stored.sourceSha256 ?? undefined,
    outputSha256: stored.outputSha256 ?? undefined,
    remarks: remarksOf(row),
  };
}

export const reportOf = (project: Project, rows: readonly Row[], keepLocation: boolean): string =>
  batchReport(
    rows.map((row) => reportRow(row, project)),
    { keepLocation, rules: deviceZone, statement: i18n.t('batchExport:statement') },
  );
