import failOnConsole from 'jest-fail-on-console';

// A test that expects a warning or error replaces that method with `jest.spyOn`.
failOnConsole();
