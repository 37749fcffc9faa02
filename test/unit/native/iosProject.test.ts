import { readFileSync } from 'node:fs';
import appManifest from '../../../app.json';
import packageManifest from '../../../package.json';
import { fonts } from '../../../src/styles/tokens';

const readFile = (name: string) => readFileSync(`ios/${name}`, 'utf8');

/** Returns a property list without the whitespace between its elements. */
const readPlist = (name: string) =>
  readFile(`GabayHalal/${name}`).replace(/>\s+</g, '><');

const infoPlist = readPlist('Info.plist');
const project = readFile('GabayHalal.xcodeproj/project.pbxproj');
const podfile = readFile('Podfile');

it('compiles SQLite with FTS5', () => {
  expect(podfile).toContain("definitions | ['SQLITE_ENABLE_FTS5=1']");
  expect(podfile).toMatch(/post_install do.*^ +enable_sqlite_fts5\(/ms);
});

it.each(['pre_install', 'post_install'])('runs the Mapbox %s hook', hook => {
  expect(podfile).toContain(`$RNMapboxMaps.${hook}(installer)`);
});

it('shows the registered component in a scene', () => {
  expect(infoPlist).toContain('$(PRODUCT_MODULE_NAME).SceneDelegate');
  expect(project).toContain('SceneDelegate.swift in Sources */,');
  expect(readFile('GabayHalal/SceneDelegate.swift')).toContain(
    `withModuleName: "${appManifest.name}"`,
  );
});

it('starts JavaScript without a scene', () => {
  expect(readFile('GabayHalal/AppDelegate.swift')).toContain(
    '.initializeReactHost(',
  );
});

it('permits background refresh and no other background mode', () => {
  expect(infoPlist).toContain(
    '<key>UIBackgroundModes</key><array><string>fetch</string></array>',
  );
  expect(infoPlist).toContain(
    '<key>BGTaskSchedulerPermittedIdentifiers</key><array><string>com.transistorsoft.fetch<',
  );
});

it('permits time-sensitive notifications', () => {
  expect(readPlist('GabayHalal.entitlements')).toContain(
    'usernotifications.time-sensitive</key><true/>',
  );
  expect(project.match(/CODE_SIGN_ENTITLEMENTS = /g)).toHaveLength(2);
});

it('asks for no permission but location while in use', () => {
  expect(infoPlist.match(/NS\w+UsageDescription/g)).toEqual([
    'NSLocationWhenInUseUsageDescription',
  ]);
});

it.each(['en', 'fil'])('explains the location permission in %s', language => {
  expect(readFile(`GabayHalal/${language}.lproj/InfoPlist.strings`)).toMatch(
    /^"NSLocationWhenInUseUsageDescription" = ".+";$/m,
  );
});

it.each(Object.values(fonts))('bundles and registers the font %s', font => {
  expect(project).toContain(`${font}.ttf in Resources */,`);
  expect(infoPlist).toContain(`<string>${font}.ttf</string>`);
});

it('bundles a privacy manifest that declares no tracking', () => {
  expect(project).toContain('PrivacyInfo.xcprivacy in Resources */,');
  expect(readPlist('PrivacyInfo.xcprivacy')).toContain(
    '<key>NSPrivacyTracking</key><false/>',
  );
});

it('checks the configuration before a release build', () => {
  expect(project).toContain('/* Check release configuration */,');
  expect(project).toContain('scripts/checkReleaseConfig.js');
});

it('has the version of package.json in both configurations', () => {
  const setting = `MARKETING_VERSION = ${packageManifest.version};`;
  expect(project.match(/MARKETING_VERSION = .*/g)).toEqual([setting, setting]);
});
