import { type SaveHandlers, useSaveAndLeave } from '../hooks/useSaveAndLeave';
import { Button } from './Button';

/** An editor's Save. While the form around it has changes, leaving the screen asks first. */
export function SaveButton<Result = void>(handlers: SaveHandlers<Result>) {
  return <Button compact label="Save" onPress={useSaveAndLeave(handlers)} />;
}
