import { toProblem, type Problem } from '@video-stamp/model';
import { useState } from 'react';
import { soundPath } from '../../data/paths';
import { engine } from '../../platform/engine';
import { files } from '../../platform/files';
import { folderOf } from '../../platform/pathParts';
import { picker } from '../../platform/picker';
import type { PickedFile } from '../../platform/picker.types';

/** Copies a file into a project, and checks that an export can use its sound. A failure leaves no file. */
export async function adoptSound(picked: PickedFile, projectId: string): Promise<string> {
  const uri = soundPath(projectId, picked.name);
  try {
    await files.adopt(picked, uri);
    await engine.inspectSound({ uri });
    return uri;
  } catch (error) {
    await files.remove(folderOf(uri));
    throw error;
  }
}

export type SoundPicker = { checking: boolean; problem: Problem | null; pick(): void; dismiss(): void };

/** Lets the user pick a sound for a project. `onPicked` gets the path of its copy. */
export function useSoundPicker(projectId: string, onPicked: (path: string) => void): SoundPicker {
  const [checking, setChecking] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);
  const pick = async (): Promise<void> => {
    setProblem(null);
    try {
      const picked = await picker.sound();
      if (!picked) return;
      setChecking(true);
      onPicked(await adoptSound(picked, projectId));
    } catch (error) {
      setProblem(toProblem(error));
    } finally {
      setChecking(false);
    }
  };
  return { checking, problem, pick: () => void pick(), dismiss: () => setProblem(null) };
}
