/** The project that the emulators start with. Auth serves every client from it. */
export const EMULATOR_PROJECT_ID = 'demo-skaftin';

/** Returns the Functions emulator path under which the callables of `projectId` are served. */
export function getCallableBasePath(projectId: string): string {
  return `/${EMULATOR_PROJECT_ID}/us-central1/routeCallable/${projectId}`;
}
