export const projects = {
  empty: { title: 'Your edits will appear here', text: 'Each one is saved as you make it.', start: 'Start an edit' },
  status: { draft: 'Draft', exporting: 'Exporting', done: 'Exported', failed: 'Export failed' },
  edited: 'Edited {{when}}',
  open: 'Open {{name}}',
  view: 'View the export of {{name}}',
  remove: {
    label: 'Delete {{name}}',
    title: 'Delete this project?',
    text: 'The edit of {{name}} will be lost. The original and the copies that you saved stay where they are.',
    confirm: 'Delete',
  },
} as const;
