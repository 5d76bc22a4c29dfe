import { format } from 'node:util';

// @gorhom/bottom-sheet and sonner-native pass dependency arrays, which Reanimated ignores on native.
const LIBRARY_WARNING = '[Reanimated] Dependencies should only be used on the web';

const messages: string[] = [];

function recordMessage(...parameters: unknown[]): void {
  const message = format(...parameters);
  if (!message.startsWith(LIBRARY_WARNING)) messages.push(message);
}

// A test that expects console output replaces the implementation with its own spy.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});

afterEach(() => {
  const output = messages.splice(0).join('\n\n');
  if (output) throw new Error(`Unexpected console.error or console.warn output:\n\n${output}`);
});
