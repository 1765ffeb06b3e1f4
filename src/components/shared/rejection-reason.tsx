import type { ReactElement } from 'react';

import { useRejection } from '../../hooks/data/use-rejections';
import { Banner } from './banner';

/** Opens a form that was refilled from the rejected mutation `rejectionId`, and says what to correct. */
export function RejectionReason({ rejectionId }: { rejectionId: string | undefined }): ReactElement | null {
  const rejection = useRejection(rejectionId);
  if (!rejection) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      message={rejection.message}
      detail="Not saved. What you entered is below."
    />
  );
}
