import { runScript } from './support/runScript';
import { startTestEmulators } from './support/testEmulators';

runScript(async () => {
  const { environment } = await startTestEmulators({ watch: true });

  console.log('# The test emulators are running, and reload the functions after each change.');
  console.log('# Paste these lines into another terminal, then run: npx jest PATH');
  for (const [name, value] of Object.entries(environment)) {
    console.log(`export ${name}='${value}'`);
  }
  console.log('# Press Ctrl+C to stop.');
});
