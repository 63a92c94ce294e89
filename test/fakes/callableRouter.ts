import { BULK_TIMEOUT_SECONDS } from '@skaftin/domain/callableTimeouts';
import { onInit } from 'firebase-functions/core';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';

import { createFunctions } from '@/functions/src/createFunctions';

import { createProjectDependencies } from './emulatorDependencies';
import { EMULATOR_PROJECT_ID } from './emulatorProject';

/**
 * Routes `/<projectId>/<callableName>` to the real callable, bound to that project's data and clock.
 * One function serves them all because the emulator starts separate processes for each function.
 * An entry point exports it as `routeCallable`.
 */
export function createCallableRouter(extraCallables: Record<string, HttpsFunction> = {}) {
  // Loads the Firestore client when a process starts, not during its first call from the app.
  onInit(() => createProjectDependencies(EMULATOR_PROJECT_ID).db.settings.get());

  return onRequest({ timeoutSeconds: BULK_TIMEOUT_SECONDS }, (request, response) => {
    const [, projectId = '', callableName = ''] = request.path.split('/');
    const callables = createFunctions(() => createProjectDependencies(projectId));
    const callable = new Map(Object.entries({ ...callables, ...extraCallables })).get(callableName);

    if (callable) return callable(request, response);
    response.status(404).send(`No callable is named "${callableName}"`);
  });
}
