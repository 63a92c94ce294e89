import { randomUUID } from 'node:crypto';

import type { CallableName } from '@skaftin/domain/callables';
import { act } from '@testing-library/react-native';

import { getCallableBasePath } from '../fakes/emulatorProject';
import { createFakeDevice, type FakeDevice } from '../fakes/fakeDevice';
import type { Campus } from '../fixtures/campus';
import { startAppProcess, type Credentials } from './appProcess';
import { registerCleanup } from './cleanup';
import { startEmulatorNetwork } from './emulatorNetwork';

interface LaunchOptions {
  /** Starts the app with this account signed in. */
  account?: Credentials;
  device?: FakeDevice;
}

export type Phone = Awaited<ReturnType<typeof launchApp>>;

/** Renders the whole app on a fake device, against the data and clock of `campus`. */
export async function launchApp({ projectId }: Campus, options: LaunchOptions = {}) {
  const { account, device = createFakeDevice() } = options;
  const network = await startEmulatorNetwork();
  registerCleanup(network.close);

  const processOptions = { appName: randomUUID(), projectId, device, network };
  let appProcess = await startAppProcess({ ...processOptions, account });
  registerCleanup(() => appProcess.stop());

  function setOnline(isOnline: boolean, notifyDevice: boolean): void {
    network.setOnline(isOnline);
    if (notifyDevice) {
      act(() => device.setOnline(isOnline));
    }
  }

  function getCallablePath(name: CallableName): string {
    return `${getCallableBasePath(projectId)}/${name}`;
  }

  return {
    device,
    /** This phone's queries. Only the last phone to start has `screen` and receives events. */
    get screen() {
      return appProcess.screen;
    },
    /** The services of the running app. */
    get services() {
      return appProcess.services;
    },
    /** Cuts the connection. With `notifyDevice: false` the device still reports that it is online. */
    goOffline: ({ notifyDevice = true } = {}) => setOnline(false, notifyDevice),
    goOnline: ({ notifyDevice = true } = {}) => setOnline(true, notifyDevice),
    /** The server completes the next call of `name`, and its response is lost. */
    dropNextResponse: (name: CallableName) =>
      network.functions.dropNextResponse(getCallablePath(name)),
    /** Counts the calls of `name` that reached the server, across restarts. */
    getCallCount: (name: CallableName) => network.functions.getRequestCount(getCallablePath(name)),
    /** Kills and reopens the app. The device, its storage and the connection state remain. */
    async restart() {
      await appProcess.stop();
      appProcess = await startAppProcess(processOptions);
    },
  };
}
