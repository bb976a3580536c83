export const settings = {
  groups: { stamps: 'New timestamps', app: 'App', about: 'About' },
  plan: {
    free: 'Free plan',
    freeHint: 'Pro has full resolution, no app mark and unlimited templates.',
    pro: 'Video Stamp Pro',
    proHint: 'Everything is unlocked. Thank you.',
  },
  row: '{{name}}, {{value}}',
  format: 'Default format',
  patternHint: 'Such as DD.MM.YYYY',
  zone: 'Default time zone',
  zoneHint: {
    recorded: 'The time on the clock where it was shot',
    local: "That moment in this device's time zone",
    gmt: 'That moment in Greenwich Mean Time',
  },
  language: 'Language',
  deviceLanguage: 'Same as device',
  cache: 'Remove exported originals from cache',
  cacheHint:
    'Once an export is done, the app removes only its own copy of the source. Your original stays where it is.',
  version: 'Version',
} as const;
