export const projects = {
  empty: { title: 'Your edits will appear here', text: 'Each one is saved as you make it.', start: 'Start an edit' },
  status: {
    draft: 'Draft',
    exporting: 'Exporting',
    done: 'Exported',
    failed: 'Export failed',
    missing: 'Original file missing',
    removed: 'Exported, original not kept',
  },
  edited: 'Edited {{when}}',
  open: 'Open {{name}}',
  view: 'View the export of {{name}}',
  missing: {
    title: 'Original file missing',
    lost_one: 'The app no longer has its copy of this file. Your edit is safe: choose the file again to carry on.',
    lost_other:
      'The app no longer has its copies of {{count}} photos. Your edit is safe: choose them again to carry on.',
    removed_one:
      'As you chose in Settings, the app removed its copy after the export. Your edit is safe: choose the file again to change it.',
    removed_other:
      'As you chose in Settings, the app removed its copies of {{count}} photos after the export. Your edit is safe: choose them again to change it.',
    unmatched: 'None of those is a missing photo. Look for the names above.',
    openAnyway: 'Open anyway',
    view: 'View the export',
    sound: {
      title: 'Sound file missing',
      text: 'The app no longer has its copy of the sound. Choose it again to carry on.',
    },
    other: {
      title_one: 'Use a different file?',
      title_other: 'Use different files?',
      text: '{{name}} is not the file that this edit was made for. Stamps will show its own time. A typed time, a clock correction and the trim are reset. Check the crop and any blurs.',
      slides_one:
        "{{name}} is not the photo that this slide had. Stamps will show each photo's own time, so a typed time is reset. A clock correction still applies to all.",
      slides_other:
        "{{count}} photos are not those that their slides had. Stamps will show each photo's own time, so a typed time is reset. A clock correction still applies to all.",
      confirm: 'Use',
    },
  },
  willRemove: 'When you leave this project, the app removes its own copy of the original, as you chose in Settings.',
  remove: {
    label: 'Delete {{name}}',
    title: 'Delete this project?',
    text: 'The edit of {{name}} will be lost. The original and the copies that you saved stay where they are.',
    confirm: 'Delete',
  },
} as const;
