function getVariable(name: string): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(
      `${name} is not set. Run "npm test", or export what "npm run emulators" prints.`,
    );
  }
  return value;
}

/** Returns each emulator's `host:port`. */
export function getEmulatorHosts() {
  return {
    auth: getVariable('FIREBASE_AUTH_EMULATOR_HOST'),
    firestore: getVariable('FIRESTORE_EMULATOR_HOST'),
    functions: getVariable('FUNCTIONS_EMULATOR_HOST'),
  };
}

/** Returns the file that receives everything the emulators and the functions log. */
export function getEmulatorLogFile(): string {
  return getVariable('EMULATOR_LOG_FILE');
}
