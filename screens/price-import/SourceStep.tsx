import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { BlankSlate } from '../../components/BlankSlate';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePickFile } from '../../hooks/usePickFile';

interface Props {
  pastedText: string;
  errorMessage: string | undefined;
  onChangeText(text: string): void;
  onError(message: string | undefined): void;
  onOpen(title: string, content: Uint8Array | string): void;
}

export function SourceStep({
  pastedText,
  errorMessage,
  onChangeText,
  onError,
  onOpen,
}: Props) {
  const pickFile = usePickFile();
  const hasText = /\S/.test(pastedText);
  useLeaveGuard(hasText);

  async function openFile() {
    const outcome = await pickFile();
    onError(outcome.errorMessage);
    if (outcome.file) {
      onOpen(outcome.file.name, outcome.file.bytes);
    }
  }

  return (
    <Screen
      title="Import prices"
      footer={
        hasText && (
          <Button
            label="Read these rows"
            onPress={() => onOpen('Pasted rows', pastedText)}
          />
        )
      }
    >
      {!!errorMessage && <Notice accent="cherry" message={errorMessage} />}
      <Card className="">
        <BlankSlate
          icon={FileSpreadsheet}
          title="Bring in a price list"
          message="A supplier’s catalogue or your own sheet, as XLSX, CSV or TSV. It is read on this phone, and you choose what to keep."
        >
          <Button
            label="Choose a file"
            icon={FolderOpen}
            look={hasText ? 'secondary' : 'primary'}
            onPress={openFile}
          />
        </BlankSlate>
      </Card>
      <Field
        label="Or paste rows from a spreadsheet"
        placeholder={'Name, Size, Price, ABV\nLondon dry gin, 70 cl, 21.50, 40'}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={pastedText}
        onChangeText={onChangeText}
      />
    </Screen>
  );
}
