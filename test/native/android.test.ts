import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {SaxesParser} from 'saxes';
import {colors, fonts} from '../../src/theme';

const MAIN = 'android/app/src/main';
const read = path => readFileSync(path, 'utf8');
const kotlin = name => read(`${MAIN}/java/app/sweepline/${name}.kt`);

/** Each element with its attributes, and the names of the elements around it. */
const elementsOf = path => {
  const elements = [];
  const around = [];
  const parser = new SaxesParser();
  parser.on('opentag', ({name, attributes}) => {
    const plain = Object.entries(attributes).map(([key, value]) => [
      key.replace('android:', ''),
      value,
    ]);
    const element = {
      tag: name,
      within: [...around],
      ...Object.fromEntries(plain),
    };
    elements.push(element);
    around.push(element.name);
  });
  parser.on('closetag', () => around.pop());
  parser.write(read(path)).close();
  return elements;
};

const manifest = elementsOf(`${MAIN}/AndroidManifest.xml`);
const tagged = tag => manifest.filter(element => element.tag === tag);
const namesWithin = name =>
  manifest
    .filter(({within}) => within.includes(name))
    .map(element => element.name);
const gradle = read('android/app/build.gradle');

test('the manifest asks for what tracking needs and nothing more', () => {
  const asked = tagged('uses-permission').filter(
    each => each['tools:node'] !== 'remove',
  );
  expect(
    asked.map(({name}) => name.replace('android.permission.', '')),
  ).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('the one service is private, of type location, and outlives a swipe', () => {
  expect(tagged('service')).toMatchObject([
    {
      exported: 'false',
      foregroundServiceType: 'location',
      stopWithTask: 'false',
    },
  ]);
});

test('a reboot and an update reach the receiver', () => {
  expect(namesWithin('.BootReceiver')).toEqual(
    expect.arrayContaining([
      'android.intent.action.BOOT_COMPLETED',
      'android.intent.action.MY_PACKAGE_REPLACED',
    ]),
  );
});

test('a join link in a browser opens the running app', () => {
  expect(tagged('data')).toMatchObject([{scheme: 'sweepline', host: 'join'}]);
  expect(tagged('activity')).toMatchObject([{launchMode: 'singleTask'}]);
  expect(namesWithin('.MainActivity')).toContain(
    'android.intent.category.BROWSABLE',
  );
});

test('nothing is backed up, and the maps key comes from the build', () => {
  expect(tagged('application')).toMatchObject([{allowBackup: 'false'}]);
  expect(tagged('meta-data')).toMatchObject([
    {name: 'com.google.android.geo.API_KEY', value: '${mapsKey}'},
  ]);
  expect(gradle).toContain('manifestPlaceholders["mapsKey"]');
});

test('every class, resource and build constant that is named exists', () => {
  const paths = readdirSync(MAIN, {recursive: true}).map(path =>
    path.replaceAll('\\', '/'),
  );
  const defined = paths.flatMap(path => {
    const [, type, name] = path.match(/^res\/([a-z]+)[^/]*\/(\w+)\./) ?? [];
    return type === 'values'
      ? elementsOf(`${MAIN}/${path}`).map(each => `${each.tag}/${each.name}`)
      : `${type}/${name}`;
  });
  const sources = paths
    .filter(path => /\.(kt|xml)$/.test(path) && !path.includes('rn_edit_text'))
    .map(path => read(`${MAIN}/${path}`))
    .join();
  const used = [...sources.matchAll(/(?:@|\bR\.)([a-z]+)[./](\w+)/g)].map(
    ([, type, name]) => `${type}/${name}`,
  );

  expect(used).toContain('drawable/ic_notification');
  expect(used.filter(name => !defined.includes(name))).toEqual([]);
  for (const [, constant] of sources.matchAll(/BuildConfig\.(\w+)/g)) {
    expect(gradle).toContain(`"${constant}"`);
  }
  for (const {name} of manifest.filter(each => each.name?.startsWith('.'))) {
    expect(kotlin(name.slice(1))).toContain(`class ${name.slice(1)} `);
  }
});

test.each([
  ['HEADLESS_TASK', 'RaceKeeperService', 'backgroundService'],
  ['ONGOING_ID', 'RaceNotices', 'notices'],
  ['ONGOING_CHANNEL', 'RaceNotices', 'notices'],
  ['NOTICE_CHANNEL', 'RaceNotices', 'notices'],
])('Kotlin and TypeScript agree on %s', (constant, kotlinFile, adapter) => {
  const valueIn = source =>
    source.match(`${constant}(?:: Int)? = ["'](.+?)["']`)[1];
  expect(valueIn(kotlin(kotlinFile))).toBe(
    valueIn(read(`src/platform/phone/${adapter}.ts`)),
  );
});

test.each(Object.values(fonts))('the build copies %s', font => {
  expect(gradle).toContain(`"${font}.ttf"`);
  const [, folder] = gradle.match(/from "(.+)"/);
  expect(existsSync(`android/app/${folder}/${font}.ttf`)).toBe(true);
});

test("the native colours are the theme's", () => {
  expect(read(`${MAIN}/res/values/colors.xml`).match(/#\w+/g)).toEqual([
    colors.navy,
    colors.row,
  ]);
});
