import {BUNDLE_ID, FONT_FILE_NAMES, listProjectFiles, readProjectFile} from './projectFiles';

const ASSET_DIRECTORY = 'ios/Fieldwatt/Images.xcassets';
const infoPlist = readProjectFile('ios/Fieldwatt/Info.plist');
const xcodeProject = readProjectFile('ios/Fieldwatt.xcodeproj/project.pbxproj');
const appDelegate = readProjectFile('ios/Fieldwatt/AppDelegate.swift');

/** Returns the string, or the array of strings, under `key`. */
function getPlistStrings(key: string) {
  const [, value] = new RegExp(`<key>${key}</key>\\s*(<string>.*?</string>|<array>.*?</array>)`, 's').exec(
    infoPlist,
  );
  return [...value.matchAll(/<string>(.*?)<\/string>/g)].map(([, text]) => text);
}

describe('Info.plist', () => {
  it.each(['Camera', 'Microphone', 'PhotoLibrary', 'PhotoLibraryAdd', 'LocationWhenInUse'])(
    'states the purpose of the %s permission',
    permission => {
      expect(getPlistStrings(`NS${permission}UsageDescription`)[0]).toMatch(/^Fieldwatt .+\.$/);
    },
  );

  it('allows location updates in the background', () => {
    expect(getPlistStrings('UIBackgroundModes')).toEqual(['location']);
  });

  it('registers the redirect scheme of single sign-on', () => {
    expect(getPlistStrings('CFBundleURLSchemes')).toEqual([BUNDLE_ID]);
  });

  it('registers the text fonts and the icon font', () => {
    const iconFontNames = listProjectFiles('node_modules/@react-native-vector-icons/material-icons/fonts');
    expect(getPlistStrings('UIAppFonts').sort()).toEqual([...FONT_FILE_NAMES, ...iconFontNames].sort());
  });

  it('refuses cleartext traffic to the internet', () => {
    expect(infoPlist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  it('keeps the documents directory, which holds the cache, out of the Files app', () => {
    expect(infoPlist).not.toContain('UIFileSharingEnabled');
  });
});

describe('the Xcode project', () => {
  it.each([...FONT_FILE_NAMES, 'PrivacyInfo.xcprivacy'])('copies %s into the app', fileName => {
    expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
  });

  it('defines every object that it refers to', () => {
    const definedIds = xcodeProject.match(/(?<=^\t\t)[0-9A-F]{24}\b/gm);
    expect(new Set(xcodeProject.match(/\b[0-9A-F]{24}\b/g))).toEqual(new Set(definedIds));
  });

  it('targets the iOS version that the barcode scanner needs', () => {
    const podspec = readProjectFile(
      'node_modules/react-native-vision-camera-barcode-scanner/VisionCameraBarcodeScanner.podspec',
    );
    const [, version] = /:ios => ([\d.]+)/.exec(podspec);
    expect(new Set(xcodeProject.match(/(?<=DEPLOYMENT_TARGET = )[\d.]+/g))).toEqual(new Set([version]));
    expect(readProjectFile('ios/Podfile')).toContain(`platform :ios, '${version}'`);
  });

  it('names the dev entry point only in the debug configuration', () => {
    const configurations = [...xcodeProject.matchAll(/ENTRY_FILE = (.+?);.*?name = (\w+);/gs)];
    expect(configurations.map(([, entryPath, name]) => [name, entryPath])).toEqual([
      ['Debug', 'dev/phone/index.tsx'],
    ]);
  });
});

describe('the app delegate', () => {
  it('conforms to the protocol without which react-native-app-auth crashes', () => {
    expect(appDelegate).toMatch(/class AppDelegate: .*RNAppAuthAuthorizationFlowManager/);
  });

  it('excludes the documents directory from backups', () => {
    expect(appDelegate).toContain('isExcludedFromBackup = true');
  });
});

describe('the app icon', () => {
  it('is 1024 pixels square with no alpha channel, as the App Store requires', () => {
    const png = Buffer.from(
      readProjectFile(`${ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`, 'hex'),
      'hex',
    );
    const header = {width: png.readUInt32BE(16), height: png.readUInt32BE(20), colorType: png[25]};
    expect(header).toEqual({width: 1024, height: 1024, colorType: 2});
  });
});
