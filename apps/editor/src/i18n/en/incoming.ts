export const incoming = {
  hovering: 'Drop photos and clips here',
  receiving: 'Getting the files…',
  private: 'They stay on this device.',
  choose_one: 'What goes on this file?',
  choose_other: 'What goes on these {{count}} files?',
  failed: 'No files arrived',
  empty: 'There were no photos or clips in that. Try again, or choose them from Home.',
  close: 'Close',
} as const;
