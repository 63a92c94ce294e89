import { readFile } from 'node:fs/promises';

const TAIL_LINE_COUNT = 40;
const ROUTINE_LINE = /Beginning execution of|Finished ".+" in|Callable request verification passed/;

/** Returns the end of the emulator log, without the lines that every successful call adds. */
export async function readLogTail(logFile: string): Promise<string> {
  const lines = (await readFile(logFile, 'utf8')).trimEnd().split('\n');
  return lines
    .filter((line) => !ROUTINE_LINE.test(line))
    .slice(-TAIL_LINE_COUNT)
    .join('\n');
}
