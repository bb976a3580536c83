export const templates = {
  empty: {
    title: 'No templates yet – design one',
    text: 'Make your mark once, then put it on any photo or video with one tap.',
    design: 'Design a template',
  },
  new: 'New',
  import: 'Import a template',
  edit: 'Edit {{name}}',
  more: 'More for {{name}}',
  actions: {
    use: 'Use on a photo or video',
    rename: 'Rename',
    duplicate: 'Duplicate',
    export: 'Export to a file',
    remove: 'Delete',
  },
  name: { title: 'Name this template', label: 'Name', save: 'Save' },
  copyEnding: { first: ' copy', later: ' copy {{number}}' },
  working: 'Working…',
  remove: {
    title: 'Delete this template?',
    text: '“{{name}}” will be gone for good. Projects that use it keep their watermark.',
  },
  imported: 'Imported “{{name}}”.',
  downloaded: 'Saved “{{name}}” to your downloads.',
  dismiss: 'OK',
} as const;
