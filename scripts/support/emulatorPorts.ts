import { randomInt } from 'node:crypto';

import getPort from 'get-port';

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
  hub: number;
  logging: number;
  websocket: number;
  eventarc: number;
  tasks: number;
}

export async function assertPortIsFree(host: string, port: number, purpose: string): Promise<void> {
  if ((await getPort({ host, port })) !== port) {
    throw new Error(
      `Port ${port} (${purpose}) is in use on ${host}. Stop the process that holds it and try again.`,
    );
  }
}

/** Stays below the ephemeral range, where an outgoing connection could take the port first. */
export function findFreePort(host: string): Promise<number> {
  return getPort({ host, port: randomInt(15_000, 32_000) });
}

/** Checks each port in `fixedPorts` and picks a free one for every other emulator. */
export async function resolveEmulatorPorts(
  host: string,
  fixedPorts: Partial<EmulatorPorts> = {},
): Promise<EmulatorPorts> {
  async function resolvePort(name: keyof EmulatorPorts): Promise<number> {
    const port = fixedPorts[name];
    if (port === undefined) {
      return findFreePort(host);
    }
    await assertPortIsFree(host, port, `${name} emulator`);
    return port;
  }

  return {
    auth: await resolvePort('auth'),
    firestore: await resolvePort('firestore'),
    functions: await resolvePort('functions'),
    hub: await resolvePort('hub'),
    logging: await resolvePort('logging'),
    websocket: await resolvePort('websocket'),
    eventarc: await resolvePort('eventarc'),
    tasks: await resolvePort('tasks'),
  };
}
