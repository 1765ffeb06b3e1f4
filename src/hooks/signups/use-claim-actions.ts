import { formatSlotName, getClaimantName } from '../../domain/signups/signup-text';
import type { SlotSummary } from '../../domain/signups/signups';
import type { Claim, CreateClaimInput } from '../../services/api/types';
import { useConfirm } from '../device/use-confirm';
import { useDevice } from '../device/use-device';
import { useMutate } from '../data/use-mutate';
import { useRows } from '../data/use-rows';

interface ClaimActions {
  /** Claims for the current user unless `claimant` names a member or a guest. */
  addClaim: (claimant?: Omit<CreateClaimInput, 'id'>) => void;
  /** Asks first. */
  removeClaim: (claim: Claim) => void;
}

export function useClaimActions({ slot, myClaim }: SlotSummary): ClaimActions {
  const rows = useRows();
  const mutate = useMutate();
  const confirm = useConfirm();
  const { haptics, idGenerator } = useDevice();
  return {
    addClaim(claimant) {
      haptics.playFeedback('success');
      mutate('createClaim', { slotId: slot.id, input: { id: idGenerator.generateId(), ...claimant } });
    },
    removeClaim(claim) {
      const question =
        claim === myClaim
          ? { title: 'Release your claim?', confirmLabel: 'Release' }
          : { title: `Remove ${getClaimantName(rows, claim)}?`, confirmLabel: 'Remove' };
      void confirm({ ...question, message: formatSlotName(slot) }, () =>
        mutate('deleteClaim', { claimId: claim.id }),
      );
    },
  };
}
