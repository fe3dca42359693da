import {spawnSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import plist from 'plist';
import {name as appName} from '../../app.json';
import {codegenConfig} from '../../package.json';
import {fonts} from '../../src/theme';

const read = path => readFileSync(`ios/${path}`, 'utf8');
const info = plist.parse(read('Sweepline/Info.plist'));
const privacy = plist.parse(read('Sweepline/PrivacyInfo.xcprivacy'));
const project = read('Sweepline.xcodeproj/project.pbxproj');
const fontFiles = Object.values(fonts).map(font => `${font}.ttf`);

/** Follows a build phase's ids to the paths of its files. */
const pathsIn = phase => {
  const field = (id, name) =>
    project.match(`\t${id} .* = {.* ${name} = "?([^"; ]+)`)[1];
  const [, files] = project.match(
    `isa = PBX${phase}BuildPhase;[^(]*\\(([^)]*)`,
  );
  return files
    .match(/[0-9A-F]{24}/g)
    .map(id => field(field(id, 'fileRef'), 'path'));
};

test('background location is declared, with a reason for each prompt', () => {
  expect(info).toMatchObject({
    UIBackgroundModes: ['location'],
    NSLocationWhenInUseUsageDescription: expect.stringContaining('committee'),
    NSLocationAlwaysAndWhenInUseUsageDescription:
      expect.stringContaining('committee'),
  });
});

test('the Podfile builds the permission handlers that the adapter calls', () => {
  const [, handlers] = read('Podfile').match(/^setup_permissions\((.*)\)/m);
  expect(handlers.match(/\w+/g)).toEqual([
    'LocationAccuracy',
    'LocationAlways',
    'LocationWhenInUse',
    'Notifications',
  ]);
});

test('join links open the app, and plain HTTP stays off the internet', () => {
  expect(info.CFBundleURLTypes).toMatchObject([
    {CFBundleURLSchemes: ['sweepline']},
  ]);
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('classes and keys that are looked up by name exist', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const sceneClass = scene.UISceneDelegateClassName.split('.')[1];
  const moduleClass = codegenConfig.ios.modulesProvider.RaceKeeper;
  const settingKeys = read('Sweepline/BuildSettings.swift').match(
    /(?<=setting\(")\w+/g,
  );

  expect(read(`Sweepline/${sceneClass}.swift`)).toContain(
    `class ${sceneClass}:`,
  );
  expect(read(`Sweepline/${moduleClass}.mm`)).toContain(
    `@implementation ${moduleClass}`,
  );
  expect(read('Sweepline/AppDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
  expect(settingKeys.map(key => info[key])).toEqual([
    '$(SWEEPLINE_SERVER_URL)',
    '$(SWEEPLINE_METRO_ENTRY)',
  ]);
});

test('the project compiles every source file', () => {
  const sources = readdirSync('ios/Sweepline').filter(name =>
    /\.(swift|mm)$/.test(name),
  );
  expect(pathsIn('Sources').sort()).toEqual(
    sources.map(name => `Sweepline/${name}`).sort(),
  );
});

test('the fonts and the privacy manifest ship in the app', () => {
  const paths = pathsIn('Resources');
  expect(paths.filter(path => !existsSync(`ios/${path}`))).toEqual([]);
  expect(paths.map(path => path.split('/').at(-1))).toEqual(
    expect.arrayContaining([...fontFiles, 'PrivacyInfo.xcprivacy']),
  );
  expect(info.UIAppFonts).toEqual([...fontFiles, 'FontAwesome.ttf']);
});

test('the privacy manifest declares what is collected, and no tracking', () => {
  const collected = privacy.NSPrivacyCollectedDataTypes;
  for (const type of [
    'PreciseLocation',
    'DeviceID',
    'Name',
    'EmailAddress',
    'PhoneNumber',
  ]) {
    expect(collected).toContainEqual({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: [
        'NSPrivacyCollectedDataTypePurposeAppFunctionality',
      ],
    });
  }
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(privacy.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
    NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
  });
});

test('the app icon is 1024 pixels square with no alpha, as the App Store requires', () => {
  const png = readFileSync(
    'ios/Sweepline/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  );
  const RGB = 2;
  expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([
    1024,
    1024,
    RGB,
  ]);
});

test.each([
  ['Debug', '', 0],
  ['Debug', 'http://localhost:4870', 0],
  ['Release', 'https://race.example', 0],
  ['Release', 'http://race.example', 1],
  ['Release', 'https://', 1],
  ['Release', '', 1],
])(
  'the address check of a %s build for "%s" exits with %i',
  (CONFIGURATION, SWEEPLINE_SERVER_URL, exitCode) => {
    const script = JSON.parse(
      project.match(/shellScript = (".*SWEEPLINE_SERVER_URL.*");/)[1],
    );
    const env = {...process.env, CONFIGURATION, SWEEPLINE_SERVER_URL};
    expect(spawnSync('sh', ['-c', script], {env}).status).toBe(exitCode);
  },
);
