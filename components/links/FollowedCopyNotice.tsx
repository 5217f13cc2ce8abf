import Link from 'lucide-react-native/icons/link';
import { getFollowedUrl } from '../../shared/links/following';
import type { BarRecord } from '../../shared/records/types';
import { Notice } from '../Notice';

/** Renders only while `record` follows a share link. */
export function FollowedCopyNotice({ record }: { record: BarRecord }) {
  return getFollowedUrl(record) === null ? null : (
    <Notice
      icon={Link}
      message={`Synced copy of a shared ${record.entity}. Editing it stops the updates.`}
    />
  );
}
