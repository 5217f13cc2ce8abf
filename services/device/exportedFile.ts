import { nanoid } from 'nanoid';
import BlobUtil from 'react-native-blob-util';
import type { LocalFile } from './types';

/** Has `put` make a file where the share sheet can read it. */
export async function exportedFile(
  { name, mimeType }: Omit<LocalFile, 'uri'>,
  put: (path: string) => Promise<unknown>,
): Promise<LocalFile> {
  // The cache is the only private folder that Android's share sheet may read. A folder for each
  // export keeps a later one from replacing a file that a mail app has yet to send.
  const folder = `${BlobUtil.fs.dirs.CacheDir}/exports/${nanoid()}`;
  await BlobUtil.fs.mkdir(folder);
  await put(`${folder}/${name}`);
  return {
    uri: `file://${encodeURI(folder)}/${encodeURIComponent(name)}`,
    name,
    mimeType,
  };
}
