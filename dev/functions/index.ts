import { createCallableRouter } from '@/test/fakes/callableRouter';

import { panelFunctions } from './panelFunctions';

export const routeCallable = createCallableRouter(panelFunctions);
