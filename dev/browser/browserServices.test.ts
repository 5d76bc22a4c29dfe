import { BROWSER_COMPONENTS } from './browserComponents';
import { createBrowserServices } from './browserServices';

test('the browser stand-ins load on a phone, which has no DOM', () => {
  expect(typeof document).toBe('undefined');
  expect(createBrowserServices()).toBeDefined();
  expect(BROWSER_COMPONENTS).toBeDefined();
});
