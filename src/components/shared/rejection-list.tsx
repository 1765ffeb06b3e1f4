import type { ReactElement, ReactNode } from 'react';

import { useRejections, type Rejection } from '../../hooks/data/use-rejections';
import { openRoute } from '../../navigation/navigation-ref';
import { getEditRoute } from '../../navigation/rejection-routes';
import { Banner } from './banner';
import { Button } from './button';
import { ButtonRow } from './button-row';

/** The item has changed since the user saw it, so a retry or an edit would be refused again. */
const FINAL_REJECTION_CODES = [
  'already_covered',
  'coverage_already_requested',
  'coverage_withdrawn',
  'driver_changed',
  'event_cancelled',
  'sheet_finished',
  'slot_cancelled',
  'slot_full',
];

function RejectionBanner({ rejection }: { rejection: Rejection }): ReactElement {
  const editRoute = getEditRoute(rejection.mutation);
  const canResend = !FINAL_REJECTION_CODES.includes(rejection.code);
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      message={rejection.message}
      detail={`Not saved: ${rejection.description}`}
    >
      <ButtonRow>
        {canResend && editRoute && (
          <Button label="Edit" variant="outline" onPress={() => openRoute(editRoute)} />
        )}
        {canResend && !editRoute && <Button label="Retry" variant="outline" onPress={rejection.retry} />}
        <Button label="Discard" variant="outline" onPress={rejection.discard} />
      </ButtonRow>
    </Banner>
  );
}

interface RejectionListProps {
  /** Limits the list to the writes to this row. */
  itemId?: string;
  /** Limits the list to these mutations. */
  mutationNames?: string[];
}

/** Shows refused writes. Without props it shows all of them, as the Hub does. */
export function RejectionList({ itemId, mutationNames }: RejectionListProps): ReactNode {
  return useRejections(itemId)
    .filter(({ mutation }) => !mutationNames || mutationNames.includes(mutation.name))
    .map((rejection) => <RejectionBanner key={rejection.id} rejection={rejection} />);
}
