import type { ReactElement } from 'react';

import { formatSlotName } from '../../domain/signups/signup-text';
import type { SlotSummary } from '../../domain/signups/signups';
import { useClaimActions } from '../../hooks/signups/use-claim-actions';
import { Button } from '../shared';

interface ClaimButtonProps {
  summary: SlotSummary;
  size?: 'medium' | 'large';
}

/** Release if the user holds a claim on the slot, and Claim otherwise. */
export function ClaimButton({ summary, size }: ClaimButtonProps): ReactElement {
  const { slot, myClaim } = summary;
  const { addClaim, removeClaim } = useClaimActions(summary);
  const slotName = formatSlotName(slot);
  return myClaim ? (
    <Button
      label="Release"
      aria-label={`Release ${slotName}`}
      variant="outline"
      size={size}
      onPress={() => removeClaim(myClaim)}
    />
  ) : (
    <Button
      label="Claim"
      aria-label={`Claim ${slotName}`}
      variant={size === 'large' ? 'primary' : 'tonal'}
      size={size}
      onPress={() => addClaim()}
    />
  );
}
