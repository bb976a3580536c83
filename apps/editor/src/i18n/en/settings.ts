export const settings = {
  format: 'Default format',
  patternHint: 'Such as DD.MM.YYYY',
  zone: 'Default time zone',
  zoneHint: {
    recorded: 'The time on the clock where it was shot',
    local: "That moment in this device's time zone",
    gmt: 'That moment in Greenwich Mean Time',
  },
} as const;
