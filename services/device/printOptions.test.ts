import { readdirSync, readFileSync } from 'node:fs';
import { androidPrintOptions, iosPrintOptions } from './printOptions';

const html =
  '<html><head><style>@page{margin:16mm}</style></head><body>Gimlet</body></html>';
const fonts = readdirSync('assets/fonts').filter(name => name.endsWith('.ttf'));

test.each([androidPrintOptions, iosPrintOptions])(
  '%p sizes the paper in points',
  options => {
    expect(options(html, 'A4')).toMatchObject({ width: 595, height: 842 });
    expect(options(html, 'Letter')).toMatchObject({ width: 612, height: 792 });
  },
);

test('each platform gets the margin once', () => {
  const android = androidPrintOptions(html, 'A4');
  expect(android.html.match(/@page{.*?}/g)).toEqual(['@page{margin:16mm}']);

  const ios = iosPrintOptions(html, 'A4');
  expect(ios.html.match(/@page{.*?}/g)?.pop()).toBe('@page{margin:0}');
  expect(ios.padding).toBeCloseTo(45.35);
});

test.each(fonts)('%s is linked and reaches documents', font => {
  expect(androidPrintOptions(html, 'A4').html).toContain(`url('${font}')`);
  expect(iosPrintOptions(html, 'A4').html).toContain(`url('${font}')`);
  expect(readFileSync('ios/Pourbook/Info.plist', 'utf8')).toContain(font);
  expect(
    readFileSync('ios/Pourbook.xcodeproj/project.pbxproj', 'utf8'),
  ).toContain(`${font} in Resources`);
});
