import {THEMES} from 'domain/theme/colors';

import {BUNDLE_ID, listProjectFiles, readProjectFile} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
const manifest = readProjectFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const appBuildScript = readProjectFile('android/app/build.gradle');
const readKotlinClass = name => readProjectFile(`${MAIN_DIRECTORY}/java/com/fieldwatt/app/${name}.kt`);

describe('the Android manifest', () => {
  it.each([
    'CAMERA',
    'POST_NOTIFICATIONS',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
  ])('declares the permission %s', permission => {
    expect(manifest).toContain(`<uses-permission android:name="android.permission.${permission}" />`);
  });

  it('does not ask for the location in the background', () => {
    expect(manifest).not.toContain('ACCESS_BACKGROUND_LOCATION');
  });

  it("replaces the type of notifee's foreground service with location", () => {
    expect(manifest).toMatch(
      /core\.ForegroundService"[^>]*foregroundServiceType="location"\s+tools:replace="android:foregroundServiceType"/,
    );
  });

  it('disables backups', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  it("leaves cleartext traffic to React Native's per-build-type placeholder", () => {
    expect(manifest).toContain('android:usesCleartextTraffic="${usesCleartextTraffic}"');
  });

  it('takes the maps key from the environment', () => {
    expect(manifest).toContain('geo.API_KEY" android:value="${mapsApiKey}"');
    expect(appBuildScript).toContain('mapsApiKey: System.getenv("FIELDWATT_MAPS_API_KEY")');
  });
});

describe('the Android resources', () => {
  const resourcePaths = listProjectFiles(RESOURCE_DIRECTORY).filter(name => name.includes('.'));
  const xmlText = resourcePaths
    .filter(name => name.endsWith('.xml'))
    .map(name => readProjectFile(`${RESOURCE_DIRECTORY}/${name}`))
    .join('\n');
  const definedNames = [
    ...resourcePaths.map(name => name.replace(/^(\w+)[^/]*\/(\w+).*/, '@$1/$2')),
    ...[...xmlText.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
      ([, type, name]) => `@${type}/${name}`,
    ),
  ];

  it('define everything that they and the manifest refer to', () => {
    // AppCompat provides the resources that start with abc_.
    const referencedNames = (manifest + xmlText).match(
      /@(color|drawable|mipmap|string|style|xml)\/(?!abc_)\w+/g,
    );
    expect(definedNames).toEqual(expect.arrayContaining(referencedNames));
  });

  it('define the notification icon that the adapter names', () => {
    const [, iconName] = /smallIcon: '(\w+)'/.exec(readProjectFile('src/device/native/notifications.ts'));
    expect(definedNames).toContain(`@drawable/${iconName}`);
  });

  it.each([
    ['light', 'values'],
    ['dark', 'values-night'],
  ])('launch on the page colour of the %s theme', (mode, directory) => {
    expect(readProjectFile(`${RESOURCE_DIRECTORY}/${directory}/colors.xml`)).toContain(
      `"page">${THEMES[mode].colors.page}<`,
    );
  });
});

describe('the Android build', () => {
  it('signs a release with the release key, not the debug key', () => {
    expect(appBuildScript).toMatch(/release \{\s+signingConfig signingConfigs\.release/);
  });

  it('registers the redirect scheme of single sign-on', () => {
    expect(readProjectFile('src/device/native/singleSignOn.ts')).toContain(`'${BUNDLE_ID}:/`);
    expect(appBuildScript).toContain(`appAuthRedirectScheme: "${BUNDLE_ID}"`);
  });

  it('packages the fonts', () => {
    expect(appBuildScript).toContain('main.assets.srcDirs += "../../assets"');
  });

  it('gives the location library the Play services version of the map library', () => {
    const mapBuildScript = readProjectFile('node_modules/react-native-maps/android/build.gradle');
    const [, version] = /'googlePlayServicesLocationVersion', '([\d.]+)'/.exec(mapBuildScript);
    expect(readProjectFile('android/build.gradle')).toContain(`playServicesLocationVersion = "${version}"`);
  });

  it('loads the dev entry point only in a debug build', () => {
    expect(readKotlinClass('MainApplication')).toContain(
      'if (BuildConfig.DEBUG) "dev/phone/index" else "index"',
    );
  });

  it('keeps the activity when Back leaves the app', () => {
    expect(readKotlinClass('MainActivity')).toMatch(/invokeDefaultOnBackPressed\(\) \{\s+moveTaskToBack/);
  });

  it('installs the fragment factory of react-native-screens before restoring state', () => {
    expect(readKotlinClass('MainActivity')).toMatch(/RNScreensFragmentFactory\(\)\s+super\.onCreate/);
  });
});
