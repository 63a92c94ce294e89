import { createCallableRouter } from '../fakes/callableRouter';

export const routeCallable = createCallableRouter();
