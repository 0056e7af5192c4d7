import { format } from 'node:util';
import fc from 'fast-check';

// Each test file has its own instance of the module that SharedLibraryEnvironment has compiled.
jest.mock(
  'sql.js',
  () => () =>
    jest.requireActual('sql.js')({
      instantiateWasm: (imports, onInstance) =>
        WebAssembly.instantiate(globalThis.sqliteWasmModule, imports).then(onInstance),
    }),
);

fc.configureGlobal({ seed: 20270107, numRuns: 200 });

// React captures a stack for each element, and Jest has raised the limit to 100 frames.
Error.stackTraceLimit = 10;

const consoleMessages = [];
console.warn = console.error = (...values) => consoleMessages.push(format(...values));

// A console warning or error fails the test that caused it.
afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
