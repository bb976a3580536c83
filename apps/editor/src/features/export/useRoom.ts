import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { files } from '../../platform/files';

/** Whether so many bytes are free. It looks again when the user comes back, who may have left to free some. */
export function useRoom(bytes: number): boolean {
  const [hasRoom, setHasRoom] = useState(true);
  useEffect(() => {
    let wanted = true;
    const look = (): void => void files.hasRoom(bytes).then((room) => wanted && setHasRoom(room), console.warn);
    look();
    const listener = AppState.addEventListener('change', (state) => state === 'active' && look());
    return () => {
      wanted = false;
      listener.remove();
    };
  }, [bytes]);
  return hasRoom;
}
