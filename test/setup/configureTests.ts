import { format } from 'node:util';
import fc from 'fast-check';

fc.configureGlobal({ seed: 20270107, numRuns: 200 });

const consoleMessages = [];
console.warn = console.error = (...values) => consoleMessages.push(format(...values));

// A console warning or error fails the test that caused it.
afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
