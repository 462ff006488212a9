import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { rootCertificates } from 'node:tls';
import { beforeAll, describe, expect, test } from 'vitest';
import { EXPO_ENV } from '../../../scripts/run';

/** Inside the repository, so that the copy finds the installed packages. */
const PROJECT = resolve('.cache/native-projects');

const read = (path) => readFileSync(join(PROJECT, path), 'utf8');
const compact = (path) => read(path).replace(/>\s+</g, '><');
const manifest = () => read('android/app/src/main/AndroidManifest.xml');

/** Generates the native projects in a copy, since prebuild also edits package.json. No SDK is used. */
function prebuild(platform, authority) {
  rmSync(PROJECT, { recursive: true, force: true });
  mkdirSync(PROJECT, { recursive: true });
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(join('app', name), join(PROJECT, name), { recursive: true });
  if (authority) writeFileSync(join(PROJECT, 'authority.pem'), authority);
  const expo = resolve('node_modules/expo/bin/cli');
  execFileSync(process.execPath, [expo, 'prebuild', '--no-install', '--platform', platform], {
    cwd: PROJECT,
    env: { ...process.env, ...EXPO_ENV, CI: '1', COMPANY_CA: authority ? 'authority.pem' : '' },
    stdio: 'pipe',
  });
}

describe('as it comes', () => {
  beforeAll(() => prebuild('all'));

  test('iOS starts through a scene, without which iOS 27 ends the app', () => {
    expect(compact('ios/Groupware/Info.plist')).toContain(
      '<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>',
    );
    expect(read('ios/Groupware/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  });

  test('iOS asks for no entitlement, so a free account can sign the app', () => {
    expect(read('ios/Groupware/Groupware.entitlements')).not.toContain('<key>');
  });

  test('iOS may play a meeting and catch up in the background', () => {
    expect(compact('ios/Groupware/Info.plist')).toContain(
      '<key>UIBackgroundModes</key><array><string>fetch</string><string>processing</string><string>audio</string></array>',
    );
  });

  test('a meeting may go on in the background on Android', () => {
    expect(manifest()).toMatch(
      /RNBackgroundActionsTask" android:foregroundServiceType="microphone\|mediaPlayback"/,
    );
  });

  test.each([
    'BLUETOOTH_CONNECT',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'FOREGROUND_SERVICE_MICROPHONE',
    'MODIFY_AUDIO_SETTINGS',
    'SCHEDULE_EXACT_ALARM',
    'WAKE_LOCK',
  ])('Android declares %s', (name) => {
    expect(manifest()).toContain(`<uses-permission android:name="android.permission.${name}"/>`);
  });

  test('an Android release keeps the system’s rules for connections, and is not backed up', () => {
    expect(manifest()).not.toMatch(/usesCleartextTraffic|networkSecurityConfig/);
    expect(manifest()).toContain('android:allowBackup="false"');
  });

  test('an iPad gets the whole screen, either way up', () => {
    expect(compact('ios/Groupware/Info.plist')).toMatch(
      /Orientations~ipad<\/key><array>(<string>\w+<\/string>){4}/,
    );
  });
});

describe('with a company’s own authority', () => {
  test('Android trusts its certificate, gets nothing else of the file, and keeps http for debugging', () => {
    const [certificate] = rootCertificates;
    prebuild('android', `${certificate}\nA private key`);
    const resource = (variant, path) => read(`android/app/src/${variant}/res/${path}`);
    expect(manifest()).toContain('android:networkSecurityConfig="@xml/network_security"');
    expect(resource('main', 'raw/company_authority.pem').replace(/\s/g, '')).toBe(
      certificate.replace(/\s/g, ''),
    );
    expect(resource('main', 'xml/network_security.xml')).toMatch(
      /Permitted="false".*"system".*"@raw\/company_authority"/s,
    );
    expect(resource('debug', 'xml/network_security.xml')).toContain('Permitted="true"');
  });

  test('a file that is no certificate stops the build', () => {
    expect(() => prebuild('android', 'Hello')).toThrow('COMPANY_CA must name a certificate file');
  });
});
