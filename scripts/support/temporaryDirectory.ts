import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import exitHook from 'exit-hook';

/** Creates a directory that is deleted when this process exits. */
export function createTemporaryDirectory(prefix: string, parentDirectory = os.tmpdir()): string {
  mkdirSync(parentDirectory, { recursive: true });
  const directory = mkdtempSync(path.join(parentDirectory, prefix));
  exitHook(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
