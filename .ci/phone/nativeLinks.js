const assert = require('node:assert');
const {readdirSync, readFileSync} = require('node:fs');
const {join} = require('node:path');

const [codegenFolder, configPath] = process.argv.slice(2);

const squeezed = path => readFileSync(path, 'utf8').replace(/\s+/g, ' ');

const generated = name => {
  const paths = readdirSync(codegenFolder, {recursive: true});
  const path = paths.find(each => each.endsWith(name));
  assert(path, `Codegen did not write ${name}`);
  return squeezed(join(codegenFolder, path));
};

const assertImplements = (path, signatures) => {
  assert(signatures.length > 0, `Codegen gave no methods for ${path}`);
  const source = squeezed(path);
  for (const signature of signatures) {
    assert(source.includes(`${signature} {`), `${path} lacks ${signature}`);
  }
};

const asKotlin = ([, result, name, parameters]) => {
  const typed = parameters.replace(
    /(\w)(\w*) (\w+)/g,
    (_, initial, rest, parameter) =>
      `${parameter}: ${initial.toUpperCase()}${rest}`,
  );
  return `override fun ${name}(${typed})${result === 'void' ? '' : `: ${result}`}`;
};

const javaMethods = generated('NativeRaceKeeperSpec.java').matchAll(
  /public abstract (\w+) (\w+)\((.*?)\);/g,
);
assertImplements(
  'android/app/src/main/java/app/sweepline/RaceKeeperModule.kt',
  [...javaMethods].map(asKotlin),
);

const [protocol] = generated(
  'ReactCodegen/SweeplineSpec/SweeplineSpec.h',
).match(/@protocol NativeRaceKeeperSpec.*?@end/);
assertImplements(
  'ios/Sweepline/RCTRaceKeeper.mm',
  protocol.match(/- \([^;]+/g),
);

const {project, dependencies} = JSON.parse(readFileSync(configPath, 'utf8'));
assert.equal(project.android.packageName, 'app.sweepline');
assert(project.ios, 'The iOS project was not found');
assert(Object.keys(dependencies).length > 0, 'No library is linked');
for (const {name, platforms} of Object.values(dependencies)) {
  assert(
    platforms.android && platforms.ios,
    `${name} links on one platform only`,
  );
}
