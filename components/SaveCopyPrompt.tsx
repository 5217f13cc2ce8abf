import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import type { Team } from '../shared/api/teams';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props {
  /** Null if the user is no longer a member. */
  team: Team | null;
  onSave(): void;
}

/** Replaces an editor's Save button when edit access is lost while it is open. */
export function SaveCopyPrompt({ team, onSave }: Props) {
  const reason = team
    ? `You are now a viewer in ${team.name}`
    : 'You are no longer in this team';
  return (
    <>
      <Notice
        accent="amber"
        icon={Lock}
        message={`${reason}, so you can’t change the original. You can keep what you typed as a private copy.`}
      />
      <Button label="Save as my own copy" icon={Copy} onPress={onSave} />
    </>
  );
}
