/** Checks what `expo prebuild` made. Run it in the folder that holds `ios` and `android`. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const read = (path) => readFileSync(path, 'utf8');
const { hostname } = new URL(process.env.EXPO_PUBLIC_API_URL);
const plist = read('ios/Debei/Info.plist');
const manifest = read('android/app/src/main/AndroidManifest.xml');

test('iOS starts the app in a scene, without which iOS 27 does not launch it', () => {
  assert.match(plist, /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
  const delegate = read('ios/Debei/AppDelegate.swift');
  assert.match(delegate, /ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(delegate, /startReactNative/);
});

test('iOS has our own text, in both languages, for each protected API that is linked', () => {
  const texts = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g)]
    // The development client's, which it takes out of a release.
    .filter(([, name]) => name !== 'LocalNetwork');
  assert.deepEqual(texts.map(([, name]) => name).sort(), [
    'Calendars',
    'CalendarsFullAccess',
    'Camera',
    'LocationWhenInUse',
    'Motion',
    'PhotoLibrary',
    'Reminders',
    'RemindersFullAccess',
  ]);
  const german = read('ios/Debei/Supporting/de.lproj/InfoPlist.strings');
  for (const [, name, text] of texts) {
    assert.match(text, /^Debei /);
    assert.match(german, new RegExp(`NS${name}UsageDescription"? = "Debei `));
  }
});

test('Android declares only the permissions that the app uses', () => {
  const declared = [...manifest.matchAll(/<uses-permission android:name="[\w.]*\.(\w+)"[^>]*>/g)]
    .filter(([tag]) => !tag.includes('tools:node="remove"'))
    .map(([, name]) => name);
  assert.deepEqual(declared.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('an Android release is never signed with the template’s public key', () => {
  const choices = read('android/app/build.gradle').match(/\S*signingConfig .*/g);
  assert.equal(
    choices.at(-1),
    "buildTypes.release.signingConfig = signingConfigs.findByName('release')",
  );
});

test('links to the server open the app', () => {
  assert.ok(read('ios/Debei/Debei.entitlements').includes(`applinks:${hostname}`));
  assert.ok(manifest.includes(`android:host="${hostname}"`));
  assert.match(manifest, /android:autoVerify="true"/);
});
