export const common = {
  back: 'Back',
  cancel: 'Cancel',
  retry: 'Retry',
  loading: 'Loading',
  openSettings: 'Open Settings',
  zone: { recorded: 'As recorded', local: 'Local', gmt: 'GMT' },
} as const;
