import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import type { Campus } from '@/test/fixtures/campus';
import { readProjectFile } from '@/test/fixtures/sourceCode';

// Firestore logs each denied write, in addition to rejecting it.
setLogLevel('silent');

export const RULES = readProjectFile('firestore.rules');

/** Loads firestore.rules into the project of `campus`, and creates clients that they apply to. */
export async function createRulesEnvironment({ projectId }: Campus) {
  const environment = await initializeTestEnvironment({ projectId, firestore: { rules: RULES } });
  return {
    connectSignedOut: () => environment.unauthenticatedContext().firestore(),
    connectAs: (user: { id: string }, claims = { email_verified: true }) =>
      environment.authenticatedContext(user.id, claims).firestore(),
    close: () => environment.cleanup(),
  };
}
