import type { ReactElement } from 'react';

import { Button } from './button';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title = 'That didn’t load', message, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon="warning-outline" tone="danger" title={title} message={message}>
      <Button label="Retry" icon="refresh" size="large" onPress={onRetry} />
    </EmptyState>
  );
}
