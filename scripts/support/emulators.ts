import { mkdtemp, open, readFile, realpath, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { execa, type ExecaChildProcess } from 'execa';
import { asyncExitHook } from 'exit-hook';
import waitFor from 'p-wait-for';

import { EMULATOR_PROJECT_ID } from '@/test/fakes/emulatorProject';

import { createOfflineCliEnvironment, writeEmulatorConfig } from './emulatorConfig';
import { READY_LOG_TEXT, readLogTail } from './emulatorLog';
import { resolveEmulatorPorts, type EmulatorPorts } from './emulatorPorts';
import { checkPrerequisites } from './prerequisites';

// The first start on a machine includes the CLI's download of the Firestore emulator.
const START_TIMEOUT_MS = 300_000;
const STOP_TIMEOUT_MS = 30_000;
const LOAD_FAILURE_LOG_TEXT = 'Failed to load function definition';

// `emulators:exec` shuts everything down when this command ends, and the command ends when its
// standard input closes. No emulator outlives this process, even if it is killed with SIGKILL.
const WAIT_FOR_STDIN_COMMAND = 'node -e "process.stdin.resume()"';

interface EmulatorOptions {
  /** The address that Auth, Firestore and Functions listen on. */
  host: string;
  /** Fixed ports. Every emulator that is left out gets a free port. */
  ports?: Partial<EmulatorPorts>;
  functionsDirectory: string;
  /** Variables for the functions. They are set during calls, not while the CLI lists the exports. */
  environment?: Record<string, string>;
}

interface Emulators {
  /** The variables that point the Admin SDK and the tests at these emulators. */
  environment: Record<string, string>;
  /** Holds the output of the emulators and the functions until this process exits. */
  logFile: string;
}

/** Starts the Auth, Firestore and Functions emulators. They stop when this process exits. */
export async function startEmulators(options: EmulatorOptions): Promise<Emulators> {
  const { host, functionsDirectory } = options;
  await checkPrerequisites();
  const ports = await resolveEmulatorPorts(host, options.ports);

  // The CLI writes its debug logs to the working directory, so it runs outside the checkout.
  const runDirectory = await realpath(await mkdtemp(path.join(os.tmpdir(), 'skaftin-emulators-')));
  await writeEmulatorConfig({ runDirectory, host, ports, functionsDirectory });
  const logFile = path.join(runDirectory, 'emulators.log');
  const environment = { ...getSharedEnvironment(host, ports, logFile), ...options.environment };
  const { cli } = await spawnCli(runDirectory, logFile, environment);

  const removeExitHook = asyncExitHook(stop, { wait: STOP_TIMEOUT_MS });

  async function stop(): Promise<void> {
    cli.off('exit', reportUnexpectedExit);
    cli.stdin?.end();
    await cli;
    await rm(runDirectory, { recursive: true, force: true });
    removeExitHook();
  }

  async function reportUnexpectedExit(): Promise<void> {
    console.error(`The emulators stopped unexpectedly:\n${await readLogTail(logFile)}`);
  }

  try {
    await waitUntilReady(cli, logFile);
  } catch (cause) {
    const logTail = await readLogTail(logFile);
    cli.kill('SIGINT');
    await stop();
    throw new Error(`The emulators did not start. ${String(cause)}\n${logTail}`, { cause });
  }
  cli.once('exit', reportUnexpectedExit);

  return { environment, logFile };
}

function getSharedEnvironment(host: string, ports: EmulatorPorts, logFile: string) {
  const clientHost = host === '0.0.0.0' ? '127.0.0.1' : host;
  return {
    GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${clientHost}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${clientHost}:${ports.firestore}`,
    FUNCTIONS_EMULATOR_HOST: `${clientHost}:${ports.functions}`,
    // The Functions emulator starts one process for each concurrent call, up to this limit.
    FUNCTIONS_EMULATOR_PARALLEL: '4',
    EMULATOR_LOG_FILE: logFile,
    EMULATOR_CLOCK_DIRECTORY: path.join(path.dirname(logFile), 'clocks'),
    METADATA_SERVER_DETECTION: 'none',
  };
}

async function spawnCli(
  runDirectory: string,
  logFile: string,
  environment: Record<string, string>,
) {
  const offlineEnvironment = await createOfflineCliEnvironment(runDirectory);
  const log = await open(logFile, 'a');
  const cli = execa(
    'firebase',
    [
      'emulators:exec',
      '--only=auth,firestore,functions',
      `--project=${EMULATOR_PROJECT_ID}`,
      '--non-interactive',
      WAIT_FOR_STDIN_COMMAND,
    ],
    {
      cwd: runDirectory,
      env: {
        ...process.env,
        FUNCTIONS_DISCOVERY_TIMEOUT: String(START_TIMEOUT_MS / 1000),
        // Lists the functions through a file instead of a server on an arbitrary port.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: runDirectory,
        ...offlineEnvironment,
        ...environment,
      },
      stdio: ['pipe', log.fd, log.fd],
      // Keeps Ctrl+C from the CLI: after a second signal it exits and leaves Java running.
      detached: true,
      reject: false,
    },
  );
  await log.close();
  // Wrapped because the child process is a promise, which an async function would await.
  return { cli };
}

async function waitUntilReady(cli: ExecaChildProcess, logFile: string): Promise<void> {
  await waitFor(
    async () => {
      const log = await readFile(logFile, 'utf8');
      if (cli.exitCode !== null || cli.signalCode !== null) {
        throw new Error(`The Firebase CLI exited with ${cli.exitCode ?? cli.signalCode}.`);
      }
      if (log.includes(LOAD_FAILURE_LOG_TEXT)) {
        throw new Error('The functions bundle failed to load.');
      }
      return log.includes(READY_LOG_TEXT);
    },
    { interval: 200, timeout: START_TIMEOUT_MS },
  );
}
