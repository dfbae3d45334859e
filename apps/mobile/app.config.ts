import type { ConfigContext, ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withXcodeProject,
} from 'expo/config-plugins';

/** The address is built into the bundle, so a release without one could never load a story. */
export function contentAddress(): string {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address || !/^https:\/\/[^\s/?#]+[^\s?#]*$/.test(address)) {
    throw new Error(
      `Set EXPO_PUBLIC_API_URL to the content server's https address, such as https://content.example.org. It is ${address ? `"${address}"` : 'not set'}.`,
    );
  }
  return address;
}

const contactSettings = [
  {
    name: 'EXPO_PUBLIC_CONTACT_EMAIL',
    shape: /^[\w.+-]+@[\w-]+(\.[\w-]+)+$/,
    wanted: 'the email address that parents write to, such as help@example.org',
  },
  {
    name: 'EXPO_PUBLIC_PRIVACY_URL',
    shape: /^https:\/\/[^\s/?#]+\S*$/,
    wanted: "the privacy policy's https address, such as https://example.org/privacy",
  },
];

/** Throws on a wrong setting, and returns advice on each missing one: only the stores need them. */
export function checkContactSettings(): string[] {
  return contactSettings.flatMap(({ name, shape, wanted }) => {
    const value = process.env[name];
    if (!value) return [`Before submitting to a store, set ${name} to ${wanted}.`];
    if (!shape.test(value)) throw new Error(`Set ${name} to ${wanted}. It is "${value}".`);
    return [];
  });
}

/** With a source map to hold them, Hermes leaves debug tables out of the bundle, as on Android. */
const withIosSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (project) => {
    project.modResults.addBuildProperty('SOURCEMAP_FILE', '"$(SRCROOT)/main.jsbundle.map"');
    return project;
  });

/** The app is in English. Android would mirror its native views on a phone set to Arabic or Urdu. */
const withoutMirroring: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifest;
  });

export default function releaseConfig({ config }: ConfigContext) {
  contentAddress();
  checkContactSettings();
  return withIosSourceMap(withoutMirroring(config as ExpoConfig));
}
