import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import type { FeedLinkValues } from '../../domain/feeds/feed-form';
import { useDisclosure } from '../../hooks/use-disclosure';
import { Banner, BottomSheet, FormTextField, ListRow, RowGroup } from '../shared';

const LINK_INSTRUCTIONS = [
  { source: 'TeamSnap', steps: 'On the website: Schedule › Settings › Sync Calendar / Export.' },
  { source: 'GameChanger', steps: 'In the app: your team › gear icon › Schedule Sync.' },
  { source: 'SportsEngine', steps: 'On the team’s website: the calendar page › iCal icon.' },
  {
    source: 'Google Calendar',
    steps: 'On a computer: Settings and sharing › Integrate calendar › an address in iCal format.',
  },
  { source: 'Schools and other apps', steps: 'Look near the calendar for Subscribe, Sync or iCal.' },
];

export function FeedLinkFields(): ReactElement {
  const { control } = useFormContext<FeedLinkValues>();
  const help = useDisclosure();

  return (
    <>
      <FormTextField
        control={control}
        name="url"
        label="Calendar link"
        icon="link-outline"
        placeholder="https://…"
        hint="We check it for changes every 6 hours, and more often before an event."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Banner icon="help-circle-outline" message="Where do I find the link?" onPress={help.open} />
      <BottomSheet
        isOpen={help.isOpen}
        onClose={help.close}
        title="Find the link"
        subtitle="Copy it there, then paste it here."
      >
        <RowGroup>
          {LINK_INSTRUCTIONS.map(({ source, steps }) => (
            <ListRow key={source} title={source} subtitle={steps} />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
