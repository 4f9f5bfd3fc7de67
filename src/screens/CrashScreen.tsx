import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { StatusMessage } from '../components/common/StatusMessage';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen footer={<Button label="Try again" icon="refresh" onPress={resetErrorBoundary} />}>
      <StatusMessage
        icon="alert-circle"
        tone="error"
        title="Something went wrong"
        message="Your saved records are safe, and reminders that are already scheduled will still arrive."
      />
    </Screen>
  );
}
