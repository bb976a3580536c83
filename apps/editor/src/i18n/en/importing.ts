export const importing = {
  title: 'Choose a photo or video',
  titleForGif: 'Choose a GIF',
  text: 'The app works on a copy, and nothing leaves this device.',
  textWhereLibraryHides: 'The photo library hides file names and locations. Choose from Files to keep them.',
  fromLibrary: 'Choose from Photos',
  fromFiles: 'Choose from Files',
  copying: 'Copying the file',
  reading: 'Reading the file',
  denied: {
    title: 'Photo access is off',
    text: 'To pick from your library, allow access to photos in Settings. Files needs no permission.',
    checkAgain: 'Check again',
  },
} as const;
