import { createFunctions } from '@/functions/src/createFunctions';

import { createDevDependencies } from './devDependencies';
import { panelFunctions } from './panelFunctions';

module.exports = { ...createFunctions(createDevDependencies), ...panelFunctions };
