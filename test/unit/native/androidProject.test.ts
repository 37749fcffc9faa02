import { readFileSync } from 'node:fs';
import appManifest from '../../../app.json';
import logo from '../../../src/assets/logo.json';
import { darkColors, lightColors } from '../../../src/styles/colors';

const readFile = (name: string) => readFileSync(`android/${name}`, 'utf8');
const readResource = (name: string) => readFile(`app/src/main/res/${name}`);

const manifest = readFile('app/src/main/AndroidManifest.xml');
const appBuild = readFile('app/build.gradle');
const mainActivity = readFile(
  'app/src/main/java/ph/gabayhalal/app/MainActivity.kt',
);
const permissionElements = manifest.match(/<uses-permission[^>]+>/g) ?? [];

it('compiles SQLite with FTS5', () => {
  expect(readFile('gradle.properties')).toMatch(
    /^nitroSqliteFlags=-DSQLITE_ENABLE_FTS5=1(;|$)/m,
  );
});

it('requests only the permissions that the app uses', () => {
  const names = permissionElements
    .filter(element => !element.includes('tools:node="remove"'))
    .map(element => element.match(/android\.permission\.(\w+)/)?.[1]);
  expect(names.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

it('keeps the exact-alarm permission on Android 14 and later', () => {
  expect(
    permissionElements.find(element => element.includes('EXACT_ALARM')),
  ).toContain('tools:remove="android:maxSdkVersion"');
});

it('disables backup and device transfer', () => {
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('"@xml/data_extraction_rules"');
  expect(readResource('xml/data_extraction_rules.xml')).toMatch(
    /<device-transfer>.*<exclude domain="database"/s,
  );
});

it('excludes the install referrer library', () => {
  expect(appBuild).toContain('exclude group: "com.android.installreferrer"');
});

it('signs a release with the release key', () => {
  expect(appBuild).toMatch(/release {\s+signingConfig signingConfigs\.release/);
});

it('checks the configuration before a release build', () => {
  expect(appBuild).toMatch(/"preReleaseBuild".*dependsOn checkReleaseConfig/);
});

it('sets the fragment factory before the activity restores its state', () => {
  expect(mainActivity).toMatch(
    /RNScreensFragmentFactory\(\)\s+super\.onCreate/,
  );
});

it('starts the component that index.js registers', () => {
  expect(mainActivity).toContain(`String = "${appManifest.name}"`);
});

it.each(['ic_launcher_foreground', 'ic_notification', 'launch_logo'])(
  'draws the current logo in %s',
  name => {
    expect(readResource(`drawable/${name}.xml`)).toContain(logo.path);
  },
);

it.each([
  ['values', lightColors],
  ['values-night', darkColors],
])('launches on the theme background in %s', (directory, colors) => {
  expect(readResource(`${directory}/colors.xml`)).toContain(
    `<color name="background">${colors.background}<`,
  );
});
