const { existsSync } = require('node:fs');
const path = require('node:path');

const { expo } = require('../app.json');

const environmentFilePath = path.join(__dirname, '../.env');
if (existsSync(environmentFilePath)) process.loadEnvFile(environmentFilePath);

// Native settings are left out: this project only serves JavaScript to Expo Go, a development
// build of the root project, or the browser preview.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single' },
  extra: { apiPort: Number(process.env.PORT ?? 8000) },
};
