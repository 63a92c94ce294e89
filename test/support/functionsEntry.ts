import { onInit } from 'firebase-functions/core';
import { onRequest } from 'firebase-functions/https';

import { createFunctions } from '@/functions/src/createFunctions';

import { createEmulatorDependencies } from '../fakes/emulatorDependencies';
import { createFileClock, getClockFilePath } from '../fakes/fileClock';

// Loads the Firestore client when a process starts, not during its first call from the app.
onInit(() => getDependencies('demo-warm-up').db.settings.get());

/**
 * Routes `/<projectId>/<callableName>` to the real callable, bound to that project's data and clock.
 * One function serves them all because the emulator starts separate processes for each function.
 */
export const routeCallable = onRequest((request, response) => {
  const [, projectId, callableName] = request.path.split('/');
  const functions = createFunctions(() => getDependencies(projectId));

  if (!Object.hasOwn(functions, callableName)) {
    response.status(404).send(`No callable is named "${callableName}"`);
    return;
  }
  return functions[callableName](request, response);
});

function getDependencies(projectId: string) {
  const clock = createFileClock(getClockFilePath(projectId));
  return createEmulatorDependencies({ projectId, clock });
}
