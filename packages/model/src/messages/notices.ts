/** English text of each notice, in i18next's syntax. */
export const notices = {
  'time-from-modified': "The file holds no capture time, so this is the file's modified time. Check it.",
  'time-header-only': 'The file names no camera. Editing and messaging apps can rewrite this time, so check it.',
  'zone-assumed': "The file does not say which time zone it was taken in, so this device's zone is assumed.",
  'scaled-to-encoder': 'This device cannot encode video that large, so it was scaled to {{width}} × {{height}}.',
} as const;
