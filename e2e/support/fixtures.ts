import { test as baseTest, expect, type Request } from '@playwright/test';

import { PREVIEW_URL } from '@/scripts/previewAddress.mts';

const STATIC_PATH_PATTERN = /^\/(_expo\/static\/|assets\/|favicon\.ico$)/;
/** Chromium logs this when Playwright or axe injects a script into the sandboxed report preview. */
const BLOCKED_SCRIPT_MESSAGE = "Blocked script execution in 'about:srcdoc'";

function isStaticRequest(request: Request): boolean {
  const { protocol, origin, pathname } = new URL(request.url());
  if (protocol === 'blob:' || protocol === 'data:') return true;
  const isStaticFile = request.isNavigationRequest() || STATIC_PATH_PATTERN.test(pathname);
  return origin === PREVIEW_URL && request.method() === 'GET' && isStaticFile;
}

/** Fails a test on a page error, a console error or a request for anything but a static file. */
export const test = baseTest.extend<{ pageMonitor: void }>({
  pageMonitor: [
    async ({ page }, runTest) => {
      const errors: string[] = [];
      const requestUrls: string[] = [];
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (message) => {
        const text = message.text();
        if (message.type() === 'error' && !text.startsWith(BLOCKED_SCRIPT_MESSAGE))
          errors.push(text);
      });
      page.on('request', (request) => {
        if (!isStaticRequest(request)) requestUrls.push(request.url());
      });
      page.on('websocket', (socket) => requestUrls.push(socket.url()));

      await runTest();

      expect.soft(errors, 'page and console errors').toEqual([]);
      expect.soft(requestUrls, 'requests other than static files').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
