import type { ReactNode } from 'react';

import { CancellationError, getErrorReason } from '@/api/errors';

import { Notice } from './Notice';

/** Shows why a write failed. Renders nothing without an error, or if the user cancelled. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  if (!error || error instanceof CancellationError) {
    return null;
  }
  return <Notice tone="danger" message={getErrorReason(error)} />;
}
