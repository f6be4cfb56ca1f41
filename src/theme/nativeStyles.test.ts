import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import ts from 'typescript';

import { FONT_FAMILIES, TYPE_SCALE } from './tokens';

// The browser preview accepts any CSS. On a phone, NativeWind drops what it cannot translate.

const SOURCE_DIRECTORY = path.join(__dirname, '..');
/** Matches `className`, `backgroundClass` and `ROW_CLASSES`. */
const CLASS_IDENTIFIER_PATTERN = /class(name|es)?$/i;

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', path.join(__dirname, 'global.css')],
  {
    cwd: path.dirname(SOURCE_DIRECTORY),
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    stdio: 'pipe',
  },
);
const { rules } = cssToReactNativeRuntime(css);

/** The string literals assigned to an identifier that matches `CLASS_IDENTIFIER_PATTERN`. */
function listClassStrings(node: ts.Node, isClassValue = false): string[] {
  if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) {
    return isClassValue ? [node.text] : [];
  }
  const isClassDeclaration = CLASS_IDENTIFIER_PATTERN.test(
    (node as ts.NamedDeclaration).name?.getText() ?? '',
  );
  const children = ts.isConditionalExpression(node)
    ? [node.whenTrue, node.whenFalse]
    : node.getChildren();
  return children.flatMap((child) => listClassStrings(child, isClassValue || isClassDeclaration));
}

function listSourceClassNames(): string[] {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /(?<!\.test)\.tsx$/.test(fileName))
    .flatMap((fileName) => {
      const source = readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
      return listClassStrings(ts.createSourceFile(fileName, source, ts.ScriptTarget.Latest, true));
    })
    .flatMap((classString) => classString.split(/\s+/))
    .filter((className) => className !== '' && !className.endsWith('-'));
}

function lacksNativeStyle(className: string): boolean {
  const { n: normalRules = [], i: importantRules = [] } = rules[className] ?? {};
  return ![...normalRules, ...importantRules].some(({ d: declarations }) => declarations?.length);
}

test('every class name in the source has a native style', () => {
  const classNames = listSourceClassNames();

  expect(classNames).toContain('rounded-card');
  expect(classNames.filter(lacksNativeStyle)).toEqual([]);
});

test('every class name that AppText builds has a native style', () => {
  const classNames = [
    ...Object.keys(TYPE_SCALE).map((variant) => `text-${variant}`),
    ...Object.keys(FONT_FAMILIES).map((weight) => `font-${weight}`),
  ];

  expect(classNames.filter(lacksNativeStyle)).toEqual([]);
});
