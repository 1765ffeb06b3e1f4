import type { ReactElement } from 'react';

import { formatCount } from '../../domain/text';
import { useHasPendingAccountChange } from '../../hooks/account/use-has-pending-account-change';
import { useDisclosure } from '../../hooks/use-disclosure';
import { useMutate } from '../../hooks/data/use-mutate';
import { BottomSheet, ChipSelect, IconTile, ListRow, Note, PendingPill } from '../shared';

const BUFFER_OPTIONS = [0, 5, 10, 15, 20, 30, 45, 60].map((minutes) => ({
  value: minutes,
  label: minutes === 0 ? 'None' : `${minutes} min`,
}));

export function LeadBufferRow({ leadBufferMin }: { leadBufferMin: number }): ReactElement {
  const mutate = useMutate();
  const sheet = useDisclosure();
  const isPending = useHasPendingAccountChange((input) => 'leadBufferMin' in input);

  function selectBuffer(minutes: number): void {
    if (minutes !== leadBufferMin) mutate('updateAccount', { input: { leadBufferMin: minutes } });
    sheet.close();
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="hourglass-outline" />}
        title="Time buffer"
        subtitle={leadBufferMin === 0 ? 'None' : `Leave ${formatCount(leadBufferMin, 'minute')} early`}
        trailing={isPending && <PendingPill />}
        onPress={sheet.open}
      />
      <BottomSheet
        title="Time buffer"
        subtitle="For finding shoes, loading up and parking."
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      >
        <ChipSelect
          label="Extra time before a drop-off"
          options={BUFFER_OPTIONS}
          value={leadBufferMin}
          onChange={selectBuffer}
        />
        <Note text="Your leave-by times and reminders move with it." />
      </BottomSheet>
    </>
  );
}
