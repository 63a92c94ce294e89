import { execa } from 'execa';
import { satisfies } from 'semver';
import which from 'which';

import { engines } from '@/package.json';

/** Throws one error that names every missing prerequisite of the emulators. */
export async function checkPrerequisites(): Promise<void> {
  const problems: string[] = [];

  if (!satisfies(process.versions.node, engines.node)) {
    problems.push(`Node.js ${engines.node} is required, found ${process.versions.node}.`);
  }
  // Run it instead of searching PATH: macOS ships a `java` stub that fails without a JDK.
  // The minimum version depends on the Firebase CLI, which reports an outdated one itself.
  const java = await execa('java', ['-version'], { reject: false });
  if (java.failed) {
    problems.push(
      'Java was not found on PATH. Install JDK 21 or newer (Firebase CLI 14 also accepts 17).',
    );
  }
  if (!(await which('firebase', { nothrow: true }))) {
    problems.push(
      'The Firebase CLI was not found on PATH. Install it with: npm install -g firebase-tools@14',
    );
  }

  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
}
