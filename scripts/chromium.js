const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      )
      .find(fs.existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH: install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
};

/** Playwright launch options for the system's Chromium. */
const createLaunchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
});

module.exports = { createLaunchOptions };
