import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import type { NewFeedForm } from '../../hooks/feeds/use-new-feed-form';
import { Card, ChipSelect, Field, IconTile, ListRow } from '../shared';

const UPDATE_HINT = 'Drivers and riders stay. Upcoming events that aren’t in this file are marked cancelled.';

export function FeedFileFields({ feedForm }: { feedForm: NewFeedForm }): ReactElement {
  const { form, matchingFeeds, newFeedId, pickFile, selectUploadTarget } = feedForm;
  const { field, fieldState } = useController({ control: form.control, name: 'file' });
  const feedId = useWatch({ control: form.control, name: 'id' });
  const file = field.value;
  return (
    <>
      <Field
        label="Calendar file"
        hint="A file doesn’t update itself. When you get a new one, upload it again."
        error={fieldState.error?.message}
      >
        <Card variant={file ? undefined : 'dashed'}>
          <ListRow
            leading={<IconTile icon={file ? 'document-text-outline' : 'cloud-upload-outline'} />}
            title={file?.name ?? 'Choose a file'}
            subtitle={file ? 'Tap to choose another' : 'Its name ends in .ics'}
            onPress={pickFile}
          />
        </Card>
      </Field>
      {matchingFeeds.length > 0 && (
        <ChipSelect
          label="A file with this name was uploaded before"
          hint={feedId === newFeedId ? undefined : UPDATE_HINT}
          options={[
            ...matchingFeeds.map((feed) => ({ value: feed.id, label: `Update ${feed.name}` })),
            { value: newFeedId, label: 'Add as new' },
          ]}
          value={feedId}
          onChange={selectUploadTarget}
        />
      )}
    </>
  );
}
