import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { nativeCss } from '../test/support/nativeCss';
import { dark, light } from './palette.json';

const { rules, rootVariables } = cssToReactNativeRuntime(nativeCss());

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
