/** English text of each notice, in i18next's syntax. */
export const notices = {
  'time-from-modified': "The file holds no capture time, so this is the file's modified time. Check it.",
  'time-header-only': 'The file names no camera. Editing and messaging apps can rewrite this time, so check it.',
  'time-from-name': "This time comes from the file's name. Check it.",
  'time-from-library': 'The file holds no capture time, so this is its date in your photo library. Check it.',
  'time-estimated': 'This time is an estimate: when the recording ended, less its length. Check it.',
  'time-camera-clock': 'The camera names no time zone, so its clock is read as local time. Some use GMT, so check it.',
  'not-real-time': 'This clip is slow motion or a time-lapse, so a running clock will not show the true time.',
  'clip-has-cuts': 'This clip was cut together, so check the time after each cut.',
  'zone-assumed': "The file does not say which time zone it was taken in, so this device's zone is assumed.",
  'scaled-to-encoder': 'This device cannot encode video that large, so it was scaled to {{width}} × {{height}}.',
} as const;
