const assert = require('node:assert');
const {readdirSync, readFileSync} = require('node:fs');
const Parser = require('tree-sitter');
const objectiveC = require('tree-sitter-objc');
const swift = require('tree-sitter-swift');
const xcode = require('xcode');

const SOURCES = 'ios/Sweepline';

/** No grammar covers Objective-C++, so the few C++ names are made to look like C. */
const withoutCpp = source =>
  source
    .replace(/(std::\w+)<[\w:]+>/g, '$1')
    .replaceAll('::', '_')
    .replaceAll(' &)', ' *)');

const firstError = node => {
  const child = node.children.find(each => each.hasError);
  return child ? firstError(child) : node;
};

const checkSyntax = (extension, language, prepare = source => source) => {
  const parser = new Parser();
  parser.setLanguage(language);
  const names = readdirSync(SOURCES).filter(name => name.endsWith(extension));
  assert(names.length > 0, `No ${extension} file was found`);
  for (const name of names) {
    const source = prepare(readFileSync(`${SOURCES}/${name}`, 'utf8'));
    const {rootNode} = parser.parse(source);
    const line = firstError(rootNode).startPosition.row + 1;
    assert(!rootNode.hasError, `${name}:${line} has a syntax error`);
  }
};

checkSyntax('.swift', swift);
checkSyntax('.mm', objectiveC, withoutCpp);
xcode.project('ios/Sweepline.xcodeproj/project.pbxproj').parseSync();
