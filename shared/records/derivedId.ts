import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

/** The id of a copy. The same scope and source always give the same one, so copying twice makes one copy. */
export const derivedId = (scope: string, sourceId: string) =>
  bytesToHex(sha256(`${scope}/${sourceId}`).subarray(0, 14));
