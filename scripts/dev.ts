import { getCampusDateTime, getTimestamp } from '@skaftin/domain/campusTime';
import exitHook, { gracefulExit } from 'exit-hook';
import QRCode from 'qrcode';

import { DEV_EMULATOR_PORTS } from '@/dev/emulatorAddress';
import { createDevDependencies, DEV_TIMEZONE } from '@/dev/functions/devDependencies';
import { runJobScheduler } from '@/dev/functions/jobScheduler';
import { seedCampus } from '@/dev/seed/seedCampus';
import warmUpFunctions from '@/test/support/warmUpFunctions';

import { createFunctionsSource } from './support/bundleFunctions';
import {
  CLOCK_START_TIME,
  EXPO_PORT,
  formatDevInstructions,
  getDevConfiguration,
} from './support/devConfiguration';
import { assertPortIsFree } from './support/emulatorPorts';
import { startEmulators } from './support/emulators';
import { fetchExpoGoUrl, startExpoServer } from './support/expoServer';
import { runScript } from './support/runScript';

runScript(async () => {
  const { emulatorHost, expoHost, expoFlags, deviceHint } = getDevConfiguration(
    process.argv.slice(2),
  );
  await assertPortIsFree('localhost', EXPO_PORT, 'Expo');

  console.log('Starting the Firebase emulators...');
  const source = await createFunctionsSource({ entryPoint: 'dev/functions/index.ts', watch: true });
  const emulators = await startEmulators({
    host: emulatorHost,
    ports: DEV_EMULATOR_PORTS,
    functionsDirectory: source.directory,
  });
  // The Admin SDK finds the emulators through these variables.
  Object.assign(process.env, emulators.environment);

  console.log('Seeding the campus...');
  const { date } = getCampusDateTime(Date.now(), DEV_TIMEZONE);
  const dependencies = createDevDependencies();
  dependencies.clock.setNow(getTimestamp({ date, time: CLOCK_START_TIME }, DEV_TIMEZONE));
  await Promise.all([seedCampus(dependencies), warmUpFunctions()]);

  const schedulerController = new AbortController();
  exitHook(() => schedulerController.abort());
  runJobScheduler(dependencies, schedulerController.signal);

  console.log(formatDevInstructions(deviceHint, emulators.logFile));
  const expo = await startExpoServer({
    host: expoHost,
    port: EXPO_PORT,
    isInteractive: true,
    flags: expoFlags,
  });

  if (expoHost === 'lan') {
    const expoGoUrl = await fetchExpoGoUrl(expo.url);
    console.log(await QRCode.toString(expoGoUrl, { type: 'terminal', small: true }), expoGoUrl);
  }

  gracefulExit(await expo.waitForExit());
});
