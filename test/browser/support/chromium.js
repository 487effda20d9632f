const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap(name =>
      process.env.PATH.split(delimiter).map(folder => join(folder, name)),
    )
    .find(existsSync);

if (!executablePath) {
  throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH to its program.');
}

exports.launchOptions = { executablePath };
