import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Gives a test run a temporary folder of its own, since vitest ends its workers before they can clear up. */
export default function ownTempFolder() {
  const folder = (process.env.TMPDIR = mkdtempSync(join(tmpdir(), 'vs-')));
  return () => rmSync(folder, { recursive: true, force: true });
}
