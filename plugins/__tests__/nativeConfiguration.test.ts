import { AndroidConfig, XML } from 'expo/config-plugins';
import fs from 'node:fs';
import path from 'node:path';

import appConfig from '../../app.config';
import { version } from '../../package.json';
import { LANGUAGES } from '../../src/domain/settings';
import { findLibraryFiles, generateNativeProjects } from './support/nativeProjects';

const PREBUILD_TIMEOUT_MS = 180_000;

let outputDirectory: string;

beforeAll(() => {
  outputDirectory = generateNativeProjects();
}, PREBUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

function resolveOutput(relativePath: string): string {
  return path.join(outputDirectory, relativePath);
}

function readOutput(relativePath: string): string {
  return fs.readFileSync(resolveOutput(relativePath), 'utf8');
}

/** Without the whitespace between tags, so that a key can be matched together with its value. */
function readIosPlist(filename: string): string {
  return readOutput(`ios/Riffle/${filename}`).replace(/>\s+</g, '><');
}

/** Merges permissions as Gradle does. Libraries that come from Maven are not visible here. */
async function getMergedPermissions(sourceSets: string[]): Promise<string[]> {
  const manifests = await Promise.all(
    [
      ...findLibraryFiles('android/src/main/AndroidManifest.xml'),
      ...sourceSets.map((name) => resolveOutput(`android/app/src/${name}/AndroidManifest.xml`)),
    ].map((filePath) => XML.readXMLAsync({ path: filePath })),
  );
  const permissions = new Set<string>();
  for (const { manifest } of manifests as AndroidConfig.Manifest.AndroidManifest[]) {
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      const name = attributes['android:name'].replace('android.permission.', '');
      if (attributes['tools:node'] === 'remove') permissions.delete(name);
      else permissions.add(name);
    }
  }
  return [...permissions].sort();
}

it('enables React Compiler', () => {
  expect(appConfig.experiments?.reactCompiler).toBe(true);
});

describe('Android', () => {
  const readManifest = (): string => readOutput('android/app/src/main/AndroidManifest.xml');
  const readResource = (name: string): string => readOutput(`android/app/src/main/res/${name}`);

  it('is named Riffle', () => {
    expect(readResource('values/strings.xml')).toContain('name="app_name">Riffle<');
  });

  it('has the store application id', () => {
    expect(readOutput('android/app/build.gradle')).toContain("applicationId 'app.riffle.photos'");
  });

  it('has the version of package.json', () => {
    expect(readOutput('android/app/build.gradle')).toContain(`versionName "${version}"`);
  });

  it('is portrait only', () => {
    expect(readManifest()).toContain('android:screenOrientation="portrait"');
  });

  it('follows the system appearance', () => {
    expect(readResource('values/strings.xml')).toMatch(/user_interface_style"[^>]*>automatic</);
  });

  it.each(['foreground', 'background', 'monochrome'])('has an adaptive icon %s layer', (layer) => {
    expect(readResource('mipmap-anydpi-v26/ic_launcher.xml')).toContain(
      `@mipmap/ic_launcher_${layer}`,
    );
  });

  it.each([
    ['values', '#F6F7FB'],
    ['values-night', '#0B0B10'],
  ])('has the splash background in %s', (directory, color) => {
    expect(readResource(`${directory}/colors.xml`)).toContain(
      `"splashscreen_background">${color}<`,
    );
  });

  it('has a splash image', () => {
    expect(readResource('drawable-xxhdpi/splashscreen_logo.png')).toContain('PNG');
  });

  it('gives system dialogs the accent colour', () => {
    expect(readResource('values/styles.xml')).toContain('"colorAccent">@color/colorAccent<');
  });

  it('requires Android 11', () => {
    expect(readOutput('android/gradle.properties')).toMatch(/^android\.minSdkVersion=30$/m);
  });

  it('has only photo and video permissions in release builds', async () => {
    expect(await getMergedPermissions(['main', 'release'])).toEqual([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
    ]);
  });

  it('limits READ_EXTERNAL_STORAGE to Android 12 and earlier', () => {
    expect(readManifest()).toContain('READ_EXTERNAL_STORAGE" android:maxSdkVersion="32"');
  });

  it('keeps INTERNET in debug builds, for Metro', async () => {
    expect(await getMergedPermissions(['main', 'debug'])).toContain('INTERNET');
  });

  it('disables backup', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  it('excludes the database from device transfer', () => {
    expect(readManifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(readResource('xml/data_extraction_rules.xml')).toMatch(
      /<device-transfer>.*<exclude domain="database" path="\."\/>.*<\/device-transfer>/s,
    );
  });

  it('raises the AsyncStorage limit to 128 MB', () => {
    expect(readOutput('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=128$/m);
  });

  it.each(LANGUAGES)('offers %s as a per-app language', (language) => {
    expect(readResource('xml/locales_config.xml')).toContain(`android:name="${language}"`);
  });

  it('delivers the back button to React Native', () => {
    expect(readManifest()).toContain('android:enableOnBackInvokedCallback="false"');
  });

  it('declares no background service', () => {
    expect(readManifest()).not.toContain('<service');
  });

  it('disables over-the-air updates', () => {
    expect(readManifest()).toContain('"expo.modules.updates.ENABLED" android:value="false"');
  });
});

describe('iOS', () => {
  const readXcodeProject = (): string => readOutput('ios/Riffle.xcodeproj/project.pbxproj');

  it.each([
    ['CFBundleDisplayName', '<string>Riffle</string>'],
    ['CFBundleShortVersionString', `<string>${version}</string>`],
    ['UIUserInterfaceStyle', '<string>Automatic</string>'],
    ['PHPhotoLibraryPreventAutomaticLimitedAccessAlert', '<true/>'],
  ])('sets %s to %s', (key, value) => {
    expect(readIosPlist('Info.plist')).toContain(`<key>${key}</key>${value}`);
  });

  it('has the store bundle id', () => {
    expect(readXcodeProject()).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.riffle\.photos"?;/);
  });

  it('targets iPhone only', () => {
    expect(readXcodeProject()).toMatch(/TARGETED_DEVICE_FAMILY = "?1"?;/);
  });

  it('is portrait only', () => {
    expect(readIosPlist('Info.plist')).not.toContain('Landscape');
  });

  it.each([
    ['AppIcon.appiconset', 'App-Icon-1024x1024'],
    ['SplashScreenLogo.imageset', 'image@3x.png'],
    ['SplashScreenBackground.colorset', '"dark"'],
  ])('has the asset %s', (assetName, expectedEntry) => {
    expect(readOutput(`ios/Riffle/Images.xcassets/${assetName}/Contents.json`)).toContain(
      expectedEntry,
    );
  });

  it('asks for the photo library only', () => {
    // expo-dev-client adds the local network entry, and a build phase that strips it from releases.
    expect(readIosPlist('Info.plist').match(/\w+UsageDescription/g)).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(readXcodeProject()).toContain('Strip Local Network Keys for Release');
  });

  it('has a different permission text in each language', () => {
    const texts = LANGUAGES.map((language) =>
      readOutput(`ios/Riffle/Supporting/${language}.lproj/InfoPlist.strings`),
    ).filter((text) => text.includes('NSPhotoLibraryUsageDescription'));

    expect(new Set(texts).size).toBe(LANGUAGES.length);
  });

  it.each(LANGUAGES)('offers %s as a per-app language', (language) => {
    expect(readIosPlist('Info.plist')).toContain(`<string>${language}</string>`);
  });

  it.each([
    ['NSPrivacyCollectedDataTypes', '<array/>'],
    ['NSPrivacyTracking', '<false/>'],
  ])('declares %s as %s in the privacy manifest', (key, value) => {
    expect(readIosPlist('PrivacyInfo.xcprivacy')).toContain(`<key>${key}</key>${value}`);
  });

  it("repeats the libraries' required-reason codes in the privacy manifest", () => {
    const getReasonCodes = (plist: string): string[] => plist.match(/\b[0-9A-F]{4}\.\d\b/g) ?? [];
    const expectedCodes = ['ios', 'apple', 'React/Resources']
      .flatMap((directory) => findLibraryFiles(`${directory}/PrivacyInfo.xcprivacy`))
      .flatMap((filePath) => getReasonCodes(fs.readFileSync(filePath, 'utf8')));

    expect(new Set(getReasonCodes(readIosPlist('PrivacyInfo.xcprivacy')))).toEqual(
      new Set(expectedCodes),
    );
  });

  it('has no background modes', () => {
    expect(readIosPlist('Info.plist')).not.toContain('UIBackgroundModes');
  });

  it('has no push or other entitlement', () => {
    expect(readIosPlist('Riffle.entitlements')).not.toContain('<key>');
  });

  it('disables over-the-air updates', () => {
    expect(readIosPlist('Supporting/Expo.plist')).toContain('<key>EXUpdatesEnabled</key><false/>');
  });
});
