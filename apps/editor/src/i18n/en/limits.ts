export const limits = {
  resolution: {
    title: 'Export larger with Pro',
    text: 'Free exports go up to {{resolution}}. Pro exports at 1080p or the original size, with no app mark.',
  },
  mark: {
    title: 'Remove the mark with Pro',
    text: 'Pro exports have no app mark, and can keep their original size.',
  },
  templates: {
    title: 'Keep more templates with Pro',
    text: 'Free keeps up to {{templates}} templates, so this one is not saved. Pro has no limit.',
  },
  notNow: 'Not now',
  upgrade: 'Upgrade',
  pro: 'Pro',
  appMark: 'Video Stamp mark',
  marked: 'Free exports carry a small mark.',
  removeMark: 'Remove',
} as const;
