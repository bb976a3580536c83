import type { ReactElement } from 'react';

// On the web, expo-image makes a new element for each source, which blinks. One <img> changes without a gap.
export const Bitmap = ({ uri }: { uri: string }): ReactElement => (
  <img
    alt=""
    src={uri}
    decoding="sync"
    style={{ position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' }}
  />
);
