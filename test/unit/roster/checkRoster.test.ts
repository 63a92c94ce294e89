import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  CLEAN_CSV,
  createSheet,
  createWorkbookFile,
  EXPECTED_STUDENTS,
} from '@/test/fixtures/rosterFiles';

function runRosterCheck(content) {
  const directory = mkdtempSync(path.join(tmpdir(), 'roster-'));
  const filePath = path.join(directory, 'roster');
  writeFileSync(filePath, content);
  const { status, stdout } = spawnSync('npm', ['run', '--silent', 'roster:check', '--', filePath]);
  rmSync(directory, { recursive: true });
  return { status, report: JSON.parse(stdout) };
}

test('prints the rows of a valid file and exits with 0', () => {
  expect(runRosterCheck(createWorkbookFile({ Roster: createSheet() }))).toEqual({
    status: 0,
    report: { rows: EXPECTED_STUDENTS, errors: [] },
  });
});

test('prints the errors of an invalid file and exits with 1', () => {
  expect(runRosterCheck(CLEAN_CSV.replace('Aloe Court', ''))).toEqual({
    status: 1,
    report: {
      rows: [EXPECTED_STUDENTS[0]],
      errors: [{ rowNumber: 3, message: 'A cell is empty. Enter a residence.' }],
    },
  });
});
