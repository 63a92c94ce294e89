import { readFile } from 'node:fs/promises';

/** The Firebase CLI logs this once every emulator is listening. */
export const READY_LOG_TEXT = 'Running script:';

const TAIL_LINE_COUNT = 30;
const ROUTINE_LINE = /Beginning execution of|Finished ".+" in|Callable request verification passed/;

/** Returns the end of the emulator log, without the lines of a successful start-up or call. */
export async function readLogTail(logFile: string): Promise<string> {
  const lines = (await readFile(logFile, 'utf8')).trimEnd().split('\n');
  const readyLineIndex = lines.findIndex((line) => line.includes(READY_LOG_TEXT));
  return lines
    .filter((line, index) => index > readyLineIndex && !ROUTINE_LINE.test(line))
    .slice(-TAIL_LINE_COUNT)
    .join('\n');
}
