import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { AdjustableClock } from './manualClock';

export function getClockFilePath(projectId: string): string {
  const directory = process.env.EMULATOR_CLOCK_DIRECTORY;
  if (!directory) throw new Error('EMULATOR_CLOCK_DIRECTORY must be set; see "npm run emulators"');
  return join(directory, projectId);
}

/** A running clock whose offset is stored in `filePath`, so that emulator processes share it. */
export function createFileClock(filePath: string): AdjustableClock {
  return {
    getNow() {
      const offsetMs = existsSync(filePath) ? Number(readFileSync(filePath, 'utf8')) : 0;
      return Date.now() + offsetMs;
    },
    setNow(now) {
      // The rename is atomic, so a concurrent reader never sees a truncated file.
      const temporaryPath = `${filePath}.${process.pid}`;
      mkdirSync(dirname(filePath), { recursive: true });
      writeFileSync(temporaryPath, String(now - Date.now()));
      renameSync(temporaryPath, filePath);
    },
  };
}
