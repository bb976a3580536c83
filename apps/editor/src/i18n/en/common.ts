export const common = {
  appName: 'Video Stamp',
  back: 'Back',
  cancel: 'Cancel',
  retry: 'Retry',
  loading: 'Loading',
  openSettings: 'Open Settings',
  decimalMark: '.',
  whenPattern: 'd MMM, HH:mm',
  tabs: { Home: 'Home', Templates: 'Templates', Projects: 'Projects', Settings: 'Settings' },
  zone: { recorded: 'As recorded', local: 'Local', gmt: 'GMT' },
} as const;
