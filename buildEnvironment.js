const { existsSync } = require('node:fs');
const path = require('node:path');

const environmentFile = path.join(__dirname, '.env');
if (existsSync(environmentFile)) {
  process.loadEnvFile(environmentFile);
}

/** The environment variables that are compiled into the phone app. */
module.exports = ['API_URL', 'BUGSNAG_API_KEY', 'GOOGLE_MAPS_API_KEY'];
