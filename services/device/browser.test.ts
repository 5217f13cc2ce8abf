import NativeBrowser from 'react-native-inappbrowser-reborn';
import { browser } from './browser';

jest.mock('react-native-inappbrowser-reborn', () => ({ open: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('a web link opens with only its scheme in lower case', async () => {
  await browser.open('Https://example.com/Daiquiri');
  expect(NativeBrowser.open).toHaveBeenCalledWith(
    'https://example.com/Daiquiri',
  );
});

test.each(['tel:123', 'file:///specs.pdf', 'example.com', ''])(
  '%j is refused',
  async url => {
    await expect(browser.open(url)).rejects.toThrow('Only http and https');
    expect(NativeBrowser.open).not.toHaveBeenCalled();
  },
);
