import FileArchive from 'lucide-react-native/icons/file-archive';
import { useState } from 'react';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TaskProgress } from '../../components/TaskProgress';
import { useSettings } from '../../hooks/useLibrary';
import { usePickFile } from '../../hooks/usePickFile';
import { useTask } from '../../hooks/useTask';
import { readRecipePack } from '../../shared/parsing/barAssistant/readRecipePack';
import type { RecipePack } from '../../shared/parsing/barAssistant/types';
import { ImportError } from '../../shared/parsing/importFiles';
import { IMPORT_LIMITS } from '../../shared/parsing/importLimits';
import { showFailure } from '../../stores/overlayStore';

const MAX_FILE_MEGABYTES = IMPORT_LIMITS.fileBytes / 1024 ** 2;

const TOO_LARGE_MESSAGE = `That file is over ${MAX_FILE_MEGABYTES} MB. A datapack is mostly pictures, which Pourbook doesn’t use. On a computer:
1. Unzip it.
2. Search its folder for .jpg, .png and .webp files, and delete them.
3. Zip the folder again, and choose the new ZIP here.`;

export function PickFileStep({ onRead }: { onRead(pack: RecipePack): void }) {
  const { currency } = useSettings();
  const pickFile = usePickFile();
  const { progress, runTask, cancelTask } = useTask();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function readPickedFile() {
    const { file, errorMessage: pickerMessage, isTooLarge } = await pickFile();
    setErrorMessage(isTooLarge ? TOO_LARGE_MESSAGE : pickerMessage);
    const pack = file && (await runTask(readRecipePack(file.bytes, currency)));
    if (pack) {
      onRead(pack);
    }
  }

  function handleError(error: unknown) {
    if (error instanceof ImportError) {
      setErrorMessage(error.message);
    } else {
      showFailure(error);
    }
  }

  return (
    <Screen title="Import recipes">
      {!!errorMessage && <Notice accent="cherry" message={errorMessage} />}
      {progress === undefined ? (
        <>
          <BlankSlate
            icon={FileArchive}
            title="From Bar Assistant"
            message="Choose a recipe’s JSON file, or a datapack ZIP of your whole bar. You check it before anything is saved."
          >
            <Button
              label="Choose a file"
              onPress={() => readPickedFile().catch(handleError)}
            />
          </BlankSlate>
          <Notice
            message={`Pictures, descriptions and utensils aren’t imported. A file can be up to ${MAX_FILE_MEGABYTES} MB.`}
          />
        </>
      ) : (
        <TaskProgress
          label="Reading the file"
          progress={progress}
          onCancel={cancelTask}
        />
      )}
    </Screen>
  );
}
