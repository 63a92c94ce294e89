import { runPlaywright } from './support/runPlaywright';
import { runScript } from './support/runScript';

runScript(() => runPlaywright('flows'));
