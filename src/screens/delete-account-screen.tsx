import type { ReactElement } from 'react';

import { Banner, Button, IconTile, ListRow, PageHeading, RowGroup, StackScreen } from '../components/shared';
import { useAccountDeletion } from '../hooks/account/use-account-deletion';

export function DeleteAccountScreen(): ReactElement {
  const { circleEffects, isDeleting, errorMessage, confirmDeletion } = useAccountDeletion();
  return (
    <StackScreen
      title="Delete account"
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          size="large"
          isLoading={isDeleting}
          onPress={confirmDeletion}
        />
      }
    >
      {errorMessage ? (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message="We couldn’t delete your account"
          detail={errorMessage}
        />
      ) : null}
      <PageHeading title="Here’s what happens" subtitle="It takes effect at once and can’t be undone." />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="trash-outline" tone="danger" />}
          title="Your details are erased"
          subtitle="Your email, phone, home location and packing lists. Past drives show “Former member”."
        />
        {circleEffects.map(({ circle, description }) => (
          <ListRow
            key={circle.id}
            leading={<IconTile icon="exit-outline" tone="warning" />}
            title={`You leave ${circle.name}`}
            subtitle={description}
          />
        ))}
      </RowGroup>
    </StackScreen>
  );
}
