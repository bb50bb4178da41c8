const { checkPrerequisites } = require('../dev/prerequisites');
const { createLaunchOptions } = require('./chromium');

try {
  checkPrerequisites();
  createLaunchOptions();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
