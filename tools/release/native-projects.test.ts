import { existsSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { autolinking, copyApp } from './test/app-copy';
import { syntaxFaults } from './test/native-syntax';

const NIGHT = '#0F1630';
const { readAndroidManifestAsync } = AndroidConfig.Manifest;

let app: ReturnType<typeof copyApp>;

beforeAll(() => {
  app = copyApp();
  const { status, stderr } = app.prebuild('https://content.invalid');
  if (status !== 0) throw new Error(stderr);
}, 180_000);

afterAll(() => app.remove());

describe('iOS', () => {
  const readPlist = (name) => plist.parse(app.read(`ios/Fanoos/${name}`));

  test('plays audio in the background, and does nothing else there', () => {
    expect(readPlist('Info.plist').UIBackgroundModes).toEqual(['audio']);
  });

  test('can ask for no permission: not the microphone, Face ID or tracking', () => {
    const keys = Object.keys(readPlist('Info.plist'));
    expect(keys.filter((key) => /UsageDescription|SKAdNetwork/.test(key))).toEqual([]);
  });

  test('has no iCloud entitlement, and leaves stored data out of backups', () => {
    expect(readPlist('Fanoos.entitlements')).toEqual({});
    expect(readPlist('Info.plist').RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('links the module that keeps files out of backups, under the name that the app calls', () => {
    const linked = autolinking('resolve', 'apple').modules;
    expect(linked.find(({ packageName }) => packageName === 'backup-exclusion')).toMatchObject({
      pods: [{ podName: 'BackupExclusion' }],
      modules: [{ class: 'BackupExclusionModule' }],
    });
    const swift = app.read('modules/backup-exclusion/ios/BackupExclusionModule.swift');
    expect(syntaxFaults('swift', swift)).toEqual([]);
    expect(swift).toMatch(/class BackupExclusionModule: Module.*isExcludedFromBackup = true/s);
    const [, name, call] = swift.match(/Name\("(\w+)"\).*AsyncFunction\("(\w+)"\)/s);
    expect(app.read('modules/backup-exclusion/index.ts')).toMatch(
      new RegExp(`${call}\\(uri.*\\('${name}'\\)`, 's'),
    );
  });

  test('adopts scenes, without which an app built with Xcode 27 stops at launch', () => {
    const { UISceneConfigurations } = readPlist('Info.plist').UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
    const delegate = app.read('ios/Fanoos/AppDelegate.swift');
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('UIWindow(frame:');
  });

  test('refuses plain http', () => {
    expect(readPlist('Info.plist').NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('ships a privacy manifest that declares no tracking and no collected data', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
    expect(app.read('ios/Fanoos.xcodeproj/project.pbxproj')).toContain(
      'PrivacyInfo.xcprivacy in Resources',
    );
  });

  test('opens on the night colour, under a light status bar', () => {
    const splash = 'ios/Fanoos/Images.xcassets/SplashScreenBackground.colorset/Contents.json';
    const colours = JSON.parse(app.read(splash)).colors.map(({ color: { components } }) => {
      const bytes = ['red', 'green', 'blue'].map((name) => Math.round(components[name] * 255));
      return `#${Buffer.from(bytes).toString('hex').toUpperCase()}`;
    });
    expect(colours).toEqual([NIGHT]);
    expect(app.read('ios/Fanoos/SplashScreen.storyboard')).toContain(
      '<color key="backgroundColor" name="SplashScreenBackground"/>',
    );
    expect(readPlist('Info.plist')).toMatchObject({
      RCTRootViewBackgroundColor: Number(NIGHT.replace('#', '0xFF')),
      UIStatusBarStyle: 'UIStatusBarStyleLightContent',
    });
  });

  test('writes a source map, which keeps debug tables out of the bundle', () => {
    expect(app.read('ios/Fanoos.xcodeproj/project.pbxproj')).toContain(
      'SOURCEMAP_FILE = "$(SRCROOT)/main.jsbundle.map";',
    );
  });
});

describe('Android', () => {
  const MANIFEST = 'src/main/AndroidManifest.xml';
  const readManifest = async (project) =>
    (await readAndroidManifestAsync(join(project, MANIFEST))).manifest;
  const application = async () =>
    (await readManifest(join(app.root, 'android/app'))).application[0];

  /** Gradle merges these projects' manifests into the app's. */
  function linkedProjects() {
    const ask = (command) => autolinking(command, 'android');
    return [
      ...ask('resolve').modules.flatMap(({ projects }) => projects),
      ...Object.values(ask('react-native-config').dependencies).map((it) => it.platforms.android),
    ]
      .map(({ sourceDir }) => sourceDir)
      .filter((project) => existsSync(join(project, MANIFEST)));
  }

  async function permissionsOf(projects) {
    const manifests = await Promise.all(projects.map(readManifest));
    const all = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
    const names = (entries) => [...new Set(entries.map(({ $ }) => $['android:name']))].sort();
    const blocked = names(all.filter(({ $ }) => $['tools:node'] === 'remove'));
    return { blocked, held: names(all).filter((name) => !blocked.includes(name)) };
  }

  test('the app and its linked libraries hold exactly these permissions', async () => {
    const { held } = await permissionsOf([join(app.root, 'android/app'), ...linkedProjects()]);
    expect(held).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  test('no library can bring back the microphone or the advertising id', async () => {
    const { blocked } = await permissionsOf([join(app.root, 'android/app')]);
    expect(blocked).toContain('android.permission.RECORD_AUDIO');
    expect(blocked).toContain('com.google.android.gms.permission.AD_ID');
  });

  test('its only service is private, and plays audio in the background', async () => {
    expect((await application()).service).toMatchObject([
      { $: { 'android:foregroundServiceType': 'mediaPlayback', 'android:exported': 'false' } },
    ]);
  });

  test('is never backed up or mirrored, and refuses plain http', async () => {
    const { $ } = await application();
    expect($).toMatchObject({ 'android:allowBackup': 'false', 'android:supportsRtl': 'false' });
    expect($['android:usesCleartextTraffic']).toBeUndefined();
  });

  test('opens on the night colour, by day and by night', () => {
    const resource = (file) => app.read(`android/app/src/main/res/${file}.xml`);
    const value = (file, name) => resource(file).match(`name="${name}">([^<]+)<`)?.[1];
    for (const item of ['windowSplashScreenBackground', 'android:windowBackground']) {
      const colour = value('values/styles', item).replace('@color/', '');
      expect(value('values/colors', colour)).toBe(NIGHT);
      expect(value('values-night/colors', colour) ?? NIGHT).toBe(NIGHT);
    }
  });
});
