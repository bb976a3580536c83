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
  'clock-shifted': 'This time was shifted by hand, so it is not the one that the camera recorded.',
  'clock-zone-changed': "The time zone of the camera's clock was set by hand.",
  'shift-rounded': 'The file gives only a day or a minute, so the shift was rounded to match.',
  'time-in-gap': "The file has no time zone, and this device's clocks skipped its time. GMT may be an hour out.",
  'time-in-first-repeat':
    "The file has no time zone, and this device's clocks showed its time twice. This is the first.",
  'time-in-second-repeat':
    "The file has no time zone, and this device's clocks showed its time twice. This is the second.",
  'zone-assumed': "The file does not say which time zone it was taken in, so this device's zone is assumed.",
  'other-video-tracks': 'This file has more than one video track. Only the main one was exported.',
  'sound-track-left-out': 'This file has more than one sound track. One was kept, and the rest ({{format}}) left out.',
  'sound-unsupported': "This file's sound ({{format}}) is not supported, so the export is silent.",
  'sound-damaged': "Some of this file's sound is damaged. Those moments are silent in the export.",
  'scaled-to-encoder': 'This device cannot encode video that large, so it was scaled to {{width}} × {{height}}.',
  'first-frame-only': 'This picture is animated. Only its first frame was saved.',
} as const;
