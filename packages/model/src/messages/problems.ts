/** English text of each problem, in i18next's syntax. Each says what happened and, where it can, what to do. */
export const problems = {
  cancelled: 'The export was cancelled.',
  'empty-file': "This file can't be opened. It is empty.",
  'not-media': "This file can't be opened. It is not a photo or a video.",
  'damaged-file': "This file can't be opened. It is damaged or cut short.",
  'unsupported-format': "This file can't be opened. {{format}} is not supported.",
  'photo-too-large': "This file can't be opened. Photos can be up to {{megapixels}} megapixels and {{megabytes}} MB.",
  'video-too-large':
    "This file can't be opened. Videos can be up to {{side}} pixels a side, {{megapixels}} megapixels and {{hours}} hours.",
  'no-decoder': "This file can't be opened. This device cannot decode its kind of {{format}} video ({{profile}}).",
  'source-missing': 'Original file missing.',
  'no-capture-time': 'This file does not say when it was taken. Enter the time yourself.',
  'modified-time-not-allowed':
    "This file has no capture time, only a modified time. Give a custom time, or pass --allow-modified to stamp the file's modified time.",
  'invalid-edit': 'The edit is not valid: {{detail}}',
  'wrong-output-format': 'This kind of file cannot be saved as {{format}}.',
  'encoder-failed': "This device's video encoder failed ({{detail}}). Try a lower resolution.",
  'output-check-failed': 'The exported file did not pass its check ({{detail}}), so it was not kept.',
  'no-space': 'There is not enough free space. Free some and try again.',
  'engine-stopped': 'The export engine stopped. Try again.',
  'open-in-another-tab': 'The app is open in another tab. Use that one, or close it to carry on here.',
  unexpected: 'Something went wrong: {{detail}}',
} as const;
