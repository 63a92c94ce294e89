import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { checkFileSize, readRosterFile } from '@/functions/src/roster/reader/readRosterFile';
import { RosterFileError } from '@/functions/src/roster/reader/rosterFile';

import { runScript } from './support/runScript';

async function checkRoster(filePath: string) {
  try {
    checkFileSize((await stat(filePath)).size);
    const { rows, errors } = await readRosterFile(await readFile(filePath));
    return {
      rows: rows.map(({ student }) => {
        const { studentNumber, fullName, email, residence, diningPlan, cardCode } = student;
        return { studentNumber, fullName, email, residence, diningPlan, cardCode };
      }),
      errors: errors.map(({ location: { rowNumber, sheetName }, message }) => ({
        rowNumber,
        message: sheetName === null ? message : `Sheet "${sheetName}": ${message}`,
      })),
    };
  } catch (error) {
    if (!(error instanceof RosterFileError)) throw error;
    return { rows: [], errors: [{ rowNumber: error.rowNumber, message: error.message }] };
  }
}

runScript(async () => {
  const [fileArgument, ...extraArguments] = process.argv.slice(2);
  if (fileArgument === undefined || extraArguments.length > 0) {
    throw new Error('Usage: npm run --silent roster:check -- FILE');
  }
  // npm runs scripts in the package root and passes the caller's directory as INIT_CWD.
  const report = await checkRoster(path.resolve(process.env.INIT_CWD ?? '', fileArgument));
  console.log(JSON.stringify(report, null, 2));
  if (report.errors.length > 0) process.exitCode = 1;
});
