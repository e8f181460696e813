import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';

import { colors, fontFamilies } from '@/assets/theme';

const ROOT_DIRECTORY = path.join(__dirname, '../../../..');

function readText(relativePath: string) {
  return readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');
}

function findCaptures(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

const permissionsSource = readText('src/adapters/native/permissions.ts');
const { version } = JSON.parse(readText('package.json'));
const fontFiles = Object.values(fontFamilies).map((family) => `${family}.ttf`);

describe('the Android project', () => {
  const manifest = readText('android/app/src/main/AndroidManifest.xml');
  const gradle = readText('android/app/build.gradle');

  it.each([
    ...new Set(findCaptures(permissionsSource, /ANDROID\.(\w+)/g)),
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'FOREGROUND_SERVICE_SPECIAL_USE',
    'POST_NOTIFICATIONS',
    'USE_FULL_SCREEN_INTENT',
    'VIBRATE',
    'WAKE_LOCK',
  ])('declares the permission %s', (name) => {
    expect(manifest).toContain(`<uses-permission android:name="android.permission.${name}" />`);
  });

  it("replaces the type of notifee's service with the two that the adapter claims", () => {
    const [service] = findCaptures(manifest, /<service([^>]+)>/g);

    expect(service).toContain('android:name="app.notifee.core.ForegroundService"');
    expect(service).toContain('android:foregroundServiceType="location|specialUse"');
    expect(service).toContain('tools:replace="android:foregroundServiceType"');
  });

  it('does not show over the lock screen by default', () => {
    expect(manifest).not.toContain('showWhenLocked');
  });

  it('allows no backup', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  it('has a file for every drawable, mipmap and XML resource that it refers to', () => {
    const resourceDirectory = 'android/app/src/main/res';
    const files = readdirSync(path.join(ROOT_DIRECTORY, resourceDirectory), { recursive: true });
    const resources = files.map((file) => file.replace(/(-[^/]+)?\/(\w+)\.\w+$/, '/$2'));
    const xmlTexts = files
      .filter((file) => file.endsWith('.xml'))
      .map((file) => readText(`${resourceDirectory}/${file}`));

    // AppCompat supplies the resources named abc_*.
    const references = findCaptures(
      manifest + xmlTexts.join(''),
      /@((?:drawable|mipmap|xml)\/(?!abc_)\w+)/g,
    );

    expect(references).toContain('drawable/ic_notification');
    expect(resources).toEqual(expect.arrayContaining(references));
  });

  it.each([
    ['fonts', 'assets/fonts'],
    ['sounds', 'res/raw'],
  ])('copies src/assets/%s to %s', (source, target) => {
    expect(gradle).toContain(`src/assets/${source}") { into("${target}") }`);
  });

  it('keeps the alarm sound from the resource shrinker', () => {
    expect(readText('android/app/src/main/res/raw/night_patrol_keep.xml')).toContain(
      '@raw/sos_alarm',
    );
  });

  it('signs a release only with the release key', () => {
    expect(findCaptures(gradle, /signingConfigs\.(\w+)/g)).toEqual(['release']);
  });

  it("launches on the theme's background color", () => {
    expect(readText('android/app/src/main/res/values/colors.xml')).toContain(
      `"background">${colors.background}<`,
    );
  });

  it('has the version of package.json', () => {
    expect(gradle).toContain(`versionName "${version}"`);
  });
});

describe('the iOS project', () => {
  const infoPlist = readText('ios/NightPatrolGuard/Info.plist');
  const project = readText('ios/NightPatrolGuard.xcodeproj/project.pbxproj');
  const podfile = readText('ios/Podfile');
  const permissionHandlers = findCaptures(podfile, /^ {2}'(\w+)',$/gm);

  function getPlistArray(key: string) {
    const [items] = findCaptures(
      infoPlist,
      new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, 'gs'),
    );
    return findCaptures(items, /<string>(.+)<\/string>/g);
  }

  it('compiles a handler for every permission that the adapter asks for', () => {
    const names = [
      ...findCaptures(permissionsSource, /IOS\.(\w+)/g),
      'LOCATION_ACCURACY',
      'NOTIFICATIONS',
    ];

    expect(permissionHandlers.map((handler) => handler.toUpperCase()).sort()).toEqual(
      names.map((name) => name.replaceAll('_', '')).sort(),
    );
  });

  it.each([
    'NSCameraUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
    ...findCaptures(permissionsSource, /purposeKey: '(\w+)'/g),
  ])('has a usage string for %s', (key) => {
    expect(infoPlist).toMatch(new RegExp(`<key>${key}</key>\\s*<string>[^<]+</string>`));
  });

  it('runs in the background for audio and location', () => {
    expect(getPlistArray('UIBackgroundModes')).toEqual(['audio', 'location']);
  });

  it("registers the theme's fonts", () => {
    expect(getPlistArray('UIAppFonts')).toEqual(fontFiles);
  });

  it.each([...fontFiles, 'sos_alarm.wav', 'Images.xcassets', 'PrivacyInfo.xcprivacy'])(
    'copies %s into the app',
    (fileName) => {
      expect(project).toContain(`/* ${fileName} in Resources */,`);
    },
  );

  it('refers only to files that exist', () => {
    const paths = findCaptures(project, /path = "?((?:\.\.|NightPatrolGuard)\/[^";]+)/g);

    expect(paths).toContain('../src/assets/sounds/sos_alarm.wav');
    expect(paths.filter((file) => !existsSync(path.join(ROOT_DIRECTORY, 'ios', file)))).toEqual([]);
  });

  it('installs Google Maps', () => {
    expect(podfile).toContain("pod 'react-native-maps/Google'");
  });

  it('has an app icon with no alpha channel, as the App Store requires', () => {
    const iconPath = 'ios/NightPatrolGuard/Images.xcassets/AppIcon.appiconset/AppIcon.png';

    const { alpha, height, width } = PNG.sync.read(
      readFileSync(path.join(ROOT_DIRECTORY, iconPath)),
    );

    expect({ alpha, height, width }).toEqual({ alpha: false, height: 1024, width: 1024 });
  });

  it('has the version of package.json', () => {
    expect(findCaptures(project, /MARKETING_VERSION = (.+);/g)).toEqual([version, version]);
  });
});

it('patches the installed version of the geolocation library', () => {
  const installed = JSON.parse(
    readText('node_modules/@react-native-community/geolocation/package.json'),
  );

  expect(
    readText(`patches/@react-native-community+geolocation+${installed.version}.patch`),
  ).toContain('pausesLocationUpdatesAutomatically = NO');
});
