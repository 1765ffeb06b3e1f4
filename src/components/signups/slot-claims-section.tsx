import type { ReactElement } from 'react';

import { getClaimantName } from '../../domain/signups/signup-text';
import type { SlotSummary } from '../../domain/signups/signups';
import { useClaimActions } from '../../hooks/signups/use-claim-actions';
import { useRows } from '../../hooks/data/use-rows';
import { Avatar, IconButton, ItemPendingPill, ListRow, Note, RowGroup, SectionHeader } from '../shared';

interface SlotClaimsSectionProps {
  summary: SlotSummary;
  canRemoveClaims: boolean;
}

export function SlotClaimsSection({ summary, canRemoveClaims }: SlotClaimsSectionProps): ReactElement {
  const { slot, claims, myClaim } = summary;
  const rows = useRows();
  const { removeClaim } = useClaimActions(summary);
  return (
    <>
      <SectionHeader title={`${claims.length} of ${slot.needed} signed up`} />
      {claims.length === 0 ? (
        <Note icon="hand-left-outline" text="No one has claimed this slot." />
      ) : (
        <RowGroup>
          {claims.map((claim) => {
            const name = getClaimantName(rows, claim);
            return (
              <ListRow
                key={claim.id}
                leading={<Avatar name={name} />}
                title={claim === myClaim ? 'You' : name}
                subtitle={claim.guestName ? 'Guest · no reminder' : undefined}
                trailing={<ItemPendingPill itemId={claim.id} />}
                action={
                  canRemoveClaims &&
                  claim !== myClaim && (
                    <IconButton
                      icon="close"
                      variant="plain"
                      label={`Remove ${name}`}
                      onPress={() => removeClaim(claim)}
                    />
                  )
                }
              />
            );
          })}
        </RowGroup>
      )}
    </>
  );
}
