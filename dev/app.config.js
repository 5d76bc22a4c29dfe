const path = require('node:path');

const { expo: releaseConfig } = require('../app.json');

/** Expo resolves the paths in a config against its project root, which here is `dev/`. */
function rebasePath(_key, value) {
  return typeof value === 'string' && value.startsWith('./') ? path.posix.join('..', value) : value;
}

module.exports = {
  ...JSON.parse(JSON.stringify(releaseConfig), rebasePath),
  platforms: [...releaseConfig.platforms, 'web'],
  // The favicon alone is resolved against the working directory, so its path is absolute.
  web: { output: 'single', favicon: path.resolve(__dirname, '../assets/favicon.png') },
  // Route types are generated from the repository root, which holds `app/`.
  experiments: { ...releaseConfig.experiments, typedRoutes: false },
};
