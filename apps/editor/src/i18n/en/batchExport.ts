import { REPORT_STATEMENT } from '@video-stamp/model';

export const batchExport = {
  files_one: '{{count}} file',
  files_other: '{{count}} files',
  leftOut: '{{count}} left out',
  ofTotal: '{{done}} of {{total}}',
  upTo: 'Up to {{width}} × {{height}}',
  about: '{{count}} files: {{text}}',
  timeless_one: '{{count}} file has no time and will fail. Go back to set one, or leave it out.',
  timeless_other: '{{count}} files have no time and will fail. Go back to set theirs, or leave them out.',
  kept: 'Already exported, and not made again: {{done}} of {{total}}.',
  changed_one:
    'The edit or options changed, so Export replaces {{count}} file that it made before. The copy that you saved stays.',
  changed_other:
    'The edit or options changed, so Export replaces {{count}} files that it made before. Copies that you saved stay.',
  packing: 'Making the ZIP',
  leave: 'Leaving stops it. Finished files are kept, and you can go on later.',
  status: {
    running: '{{percent}}%',
    waiting: 'Waiting',
    done: 'Exported',
    failed: 'Failed',
    'left-out': 'Left out',
  },
  unsure: 'The app closed while saving this. If it is not in your gallery, save it again.',
  saveAgain: 'Save {{name}} again',
  exported_one: '{{count}} file exported',
  exported_other: '{{count}} files exported',
  failed: '{{count}} failed',
  toCheck: '{{count}} to check',
  nothing: 'Nothing was exported',
  options: 'Change the options',
  shareAll: 'Share all',
  zip: 'Save ZIP',
  report: 'Report',
  statement: REPORT_STATEMENT,
  tooLarge_one: 'This device cannot encode {{count}} video at its full size. It can export it at a lower resolution.',
  tooLarge_other:
    'This device cannot encode {{count}} videos at their full size. It can export them at a lower resolution.',
} as const;
