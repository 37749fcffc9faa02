// Gradle and Xcode run this script before a release build. react-native-config
// itself accepts any value and ignores a missing file.
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

/** @param {string} filePath */
function findConfigError(filePath) {
  if (!existsSync(filePath)) {
    return 'the file does not exist; see .env.example';
  }
  const { API_BASE_URL = '', MAPBOX_ACCESS_TOKEN } = parseEnv(
    readFileSync(filePath, 'utf8'),
  );
  if (!API_BASE_URL.startsWith('https://') || !URL.canParse(API_BASE_URL)) {
    return `API_BASE_URL is "${API_BASE_URL}"; a release build needs an https URL`;
  }
  if (MAPBOX_ACCESS_TOKEN && !MAPBOX_ACCESS_TOKEN.startsWith('pk.')) {
    return 'MAPBOX_ACCESS_TOKEN must be a public token, which starts with "pk."';
  }
  return undefined;
}

const configPath = path.resolve(__dirname, '..', process.env.ENVFILE || '.env');
const configError = findConfigError(configPath);
if (configError) {
  // Xcode lists output that starts with "error:" as a build error.
  console.error(`error: ${configPath}: ${configError}`);
  process.exitCode = 1;
}
