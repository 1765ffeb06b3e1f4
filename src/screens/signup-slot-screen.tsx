import { useIsFocused } from '@react-navigation/native';
import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';

import { ExportButton } from '../components/calendar-export/export-button';
import {
  ItemPendingPill,
  MissingItemScreen,
  PageHeading,
  RejectionList,
  StackScreen,
} from '../components/shared';
import { AddClaimantForm } from '../components/signups/add-claimant-form';
import { ClaimButton } from '../components/signups/claim-button';
import { SlotClaimsSection } from '../components/signups/slot-claims-section';
import { SlotLinks } from '../components/signups/slot-links';
import { SlotStatusPill } from '../components/signups/slot-status-pill';
import { formatLongDate } from '../domain/dates';
import { canManageSheet } from '../domain/permissions';
import { canClaimOrRelease, findSlotSummary } from '../domain/signups/signups';
import { useFastPolling } from '../hooks/data/use-fast-polling';
import { useRows } from '../hooks/data/use-rows';
import { useSignupViewer } from '../hooks/signups/use-signup-viewer';
import type { ScreenProps } from '../navigation/routes';

export function SignupSlotScreen({ route }: ScreenProps<'SignupSlot'>): ReactElement {
  const { slotId } = route.params;
  const rows = useRows();
  const viewer = useSignupViewer();
  const summary = findSlotSummary(rows, slotId, viewer);
  useFastPolling(useIsFocused());
  if (!summary) return <MissingItemScreen itemId={slotId} itemName="slot" />;
  const { slot, sheet, myClaim, isOpen, isPast } = summary;
  const canChangeClaims = sheet.state === 'published' && canManageSheet(rows, sheet, viewer.userId);
  return (
    <StackScreen
      title="Signup slot"
      isRefreshable
      footer={canClaimOrRelease(summary) && <ClaimButton summary={summary} size="large" />}
    >
      <PageHeading
        title={slot.label}
        subtitle={formatLongDate(parseISO(slot.date))}
        isStruckThrough={slot.cancelled}
        trailing={
          <ItemPendingPill itemId={slotId}>
            <SlotStatusPill summary={summary} />
          </ItemPendingPill>
        }
      />
      <RejectionList itemId={slotId} />
      <SlotLinks summary={summary} />
      {myClaim && !isPast && !slot.cancelled && <ExportButton target={{ type: 'duty', id: slotId }} />}
      <SlotClaimsSection summary={summary} canRemoveClaims={canChangeClaims} />
      {canChangeClaims && isOpen && <AddClaimantForm summary={summary} />}
    </StackScreen>
  );
}
