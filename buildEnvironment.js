const { existsSync } = require('node:fs');
const path = require('node:path');

const environmentFile = path.join(__dirname, '.env');
if (existsSync(environmentFile)) {
  // A variable that is already set keeps its value.
  process.loadEnvFile(environmentFile);
}

/** The variables that are compiled into the phone app. Babel, Metro, Gradle and Xcode read this. */
module.exports = {
  API_URL: process.env.API_URL ?? '',
  BUGSNAG_API_KEY: process.env.BUGSNAG_API_KEY ?? '',
  GOOGLE_MAPS_API_KEY: process.env.GOOGLE_MAPS_API_KEY ?? '',
};
