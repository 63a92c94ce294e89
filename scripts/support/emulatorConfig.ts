import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { EmulatorPorts } from './emulatorPorts';
import { ROOT_DIRECTORY } from './paths';

interface EmulatorConfigOptions {
  runDirectory: string;
  host: string;
  ports: EmulatorPorts;
  functionsDirectory: string;
}

/** Writes the `firebase.json` of one emulator run into `runDirectory`. */
export async function writeEmulatorConfig(options: EmulatorConfigOptions): Promise<void> {
  const { runDirectory, host, ports, functionsDirectory } = options;
  const config = {
    firestore: { rules: path.join(ROOT_DIRECTORY, 'firestore.rules') },
    // The CLI requires a runtime name, but the emulator always runs the host's Node.js.
    functions: { source: path.relative(runDirectory, functionsDirectory), runtime: 'nodejs24' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.websocket },
      functions: { host, port: ports.functions },
      // Only the CLI uses these four, so they stay on loopback whatever `host` is.
      hub: { host: '127.0.0.1', port: ports.hub },
      logging: { host: '127.0.0.1', port: ports.logging },
      eventarc: { host: '127.0.0.1', port: ports.eventarc },
      tasks: { host: '127.0.0.1', port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await writeFile(path.join(runDirectory, 'firebase.json'), JSON.stringify(config, null, 2));
}

/** Returns the variables that keep the Firebase CLI signed out and off the internet. */
export async function createOfflineCliEnvironment(
  runDirectory: string,
): Promise<Record<string, string>> {
  // The CLI downloads a message of the day unless its settings record a recent download.
  const settingsDirectory = path.join(runDirectory, 'configstore');
  await mkdir(settingsDirectory);
  await writeFile(
    path.join(settingsDirectory, 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return {
    XDG_CONFIG_HOME: runDirectory,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    npm_config_update_notifier: 'false',
  };
}
