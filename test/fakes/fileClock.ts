import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import type { AdjustableClock } from './manualClock';

export function getClockFilePath(projectId: string): string {
  return join(process.env.EMULATOR_CLOCK_DIRECTORY ?? join(tmpdir(), 'skaftin-clocks'), projectId);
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
