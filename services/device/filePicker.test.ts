import { keepLocalCopy, pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { filePicker } from './filePicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  },
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    stat: jest.fn(async () => ({ size: 3 })),
    readFile: jest.fn(async () => 'R2lu'),
    unlink: jest.fn(async () => {}),
  },
}));

const mockPickedSize = size =>
  jest
    .mocked(pick)
    .mockResolvedValue([{ uri: 'content://1', name: 'prices.csv', size }]);

beforeEach(() => {
  jest.clearAllMocks();
  mockPickedSize(3);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'success', localUri: 'file:///app%20cache/import' },
    ]);
});

test('returns the name and bytes of the file', async () => {
  expect(await filePicker.pickFile(3)).toEqual({
    status: 'picked',
    file: { name: 'prices.csv', bytes: Uint8Array.from(Buffer.from('Gin')) },
  });
});

test('deletes the local copy by its decoded path', async () => {
  await filePicker.pickFile(3);
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/app cache/import');
});

test.each([3, null])(
  'does not read an oversized file whose reported size is %s',
  async size => {
    mockPickedSize(size);
    expect(await filePicker.pickFile(2)).toEqual({ status: 'too-large' });
    expect(BlobUtil.fs.readFile).not.toHaveBeenCalled();
  },
);

test('reports a dismissed picker as cancelled', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await filePicker.pickFile(3)).toEqual({ status: 'cancelled' });
});

test('reports a failed copy as unreadable', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', copyError: 'Offline' }]);
  expect(await filePicker.pickFile(3)).toEqual({ status: 'unreadable' });
});
