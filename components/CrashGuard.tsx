import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { messageOf } from '../shared/api/failure';
import { BlankSlate } from './BlankSlate';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  onBack?(): void;
  onCrash?(): void;
  children: ReactNode;
}

/** Keeps a crash inside one screen, and offers a way out of it. */
export function CrashGuard({ onBack, onCrash, children }: Props) {
  const fallback = ({ error, resetErrorBoundary }: FallbackProps) => (
    <ScrollView
      className="flex-1 bg-paper"
      contentContainerClassName="grow justify-center"
    >
      <BlankSlate
        icon={TriangleAlert}
        title="This screen hit a problem"
        message="Everything that you saved is safe."
      >
        {onBack && <Button label="Go back" onPress={onBack} />}
        <Button
          label="Try again"
          look={onBack ? 'secondary' : 'primary'}
          onPress={resetErrorBoundary}
        />
        <Text variant="caption" selectable className="text-center">
          {messageOf(error)}
        </Text>
      </BlankSlate>
    </ScrollView>
  );
  return (
    <ErrorBoundary fallbackRender={fallback} onError={onCrash}>
      {children}
    </ErrorBoundary>
  );
}
