// Serves the exported browser preview. `expo serve` would return 404 for a deep link.
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import serveHandler from 'serve-handler';

import { PREVIEW_HOST, PREVIEW_PORT, PREVIEW_URL } from './previewAddress.mts';

const previewDirectory = path.resolve(process.env.PREVIEW_DIRECTORY ?? 'dev/dist');

if (!existsSync(path.join(previewDirectory, 'index.html'))) {
  throw new Error(`No index.html in ${previewDirectory}. Run "npm run export:web" first.`);
}

createServer((request, response) =>
  serveHandler(request, response, {
    public: previewDirectory,
    directoryListing: false,
    rewrites: [{ source: '**', destination: '/index.html' }],
  }),
).listen(PREVIEW_PORT, PREVIEW_HOST, () => {
  console.log(`Serving ${previewDirectory} at ${PREVIEW_URL}`);
});
