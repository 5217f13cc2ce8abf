import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { nativeCss } from '../test/support/nativeCss';
import { dark, light } from './palette.json';

const { rules, rootVariables } = cssToReactNativeRuntime(nativeCss());

const SOURCE_DIRECTORIES = ['components', 'navigation', 'screens', 'services'];
const CLASS_ATTRIBUTE = /[cC]lassName=(?:"[^"]*"|\{`[^`]*`\}|\{[^}]*\})/g;

// Tailwind also generates rules for words in comments, such as "table", so only attributes are read.
const listUsedClassNames = () =>
  SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(directory, { recursive: true })
      .filter(fileName => fileName.endsWith('.tsx'))
      .map(fileName => readFileSync(path.join(directory, fileName), 'utf8')),
  )
    .flatMap(source => source.match(CLASS_ATTRIBUTE) ?? [])
    .flatMap(attribute => attribute.split(/[\s"'`]+/));

const isUnsupported = className =>
  rules[className]?.warnings?.some(
    ({ property }) => !property.startsWith('-moz-'),
  );

test('no component uses a class that NativeWind drops on a phone', () => {
  const classNames = listUsedClassNames();

  expect(classNames).toContain('flex-1');
  expect(classNames.filter(isUnsupported)).toEqual([]);
});

test('each colour has its light and its dark value on a phone', () => {
  for (const name of Object.keys(light)) {
    expect(rootVariables[`--${name}`]).toEqual({
      light: light[name].toLowerCase(),
      dark: dark[name].toLowerCase(),
    });
  }
});

test.each([
  ['font-serif', 'Fraunces-Bold'],
  ['font-sans', 'PlusJakartaSans-Regular'],
  ['font-sans-semibold', 'PlusJakartaSans-SemiBold'],
])('%s is %s on a phone', (className, family) => {
  expect(JSON.stringify(rules[className])).toContain(family);
});
