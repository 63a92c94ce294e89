import failOnConsole from 'jest-fail-on-console';

// A test that expects a message replaces the method: jest.spyOn(console, 'error').mockImplementation().
failOnConsole({ shouldFailOnError: true, shouldFailOnWarn: true });
