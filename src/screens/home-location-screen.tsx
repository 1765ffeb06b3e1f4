import type { ReactElement } from 'react';

import { LocationFailureBanner } from '../components/settings/location-failure-banner';
import { Button, Card, FormTextField, IconTile, ListRow, Note, StackScreen } from '../components/shared';
import { describeHome, hasHome } from '../domain/account/home-location';
import { useHomeLocationForm } from '../hooks/account/use-home-location-form';

export function HomeLocationScreen(): ReactElement {
  const { user, control, runningLookup, failure, submitForm, saveCurrentLocation, removeHome } =
    useHomeLocationForm();
  const isBusy = runningLookup !== null;
  return (
    <StackScreen
      title="Home location"
      footer={
        <Button
          label="Save"
          size="large"
          isLoading={runningLookup === 'address'}
          isDisabled={isBusy}
          onPress={submitForm}
        />
      }
    >
      <Card>
        <ListRow
          leading={<IconTile icon="home-outline" />}
          title={hasHome(user) ? describeHome(user) : 'Where do your drives start?'}
          subtitle="We work out when to leave from here. Without a home, we guess 20 minutes for each drive."
        />
      </Card>
      <FormTextField
        control={control}
        name="address"
        label="Home address"
        icon="location-outline"
        placeholder="Street and city"
        autoComplete="street-address"
        autoCapitalize="words"
        returnKeyType="done"
        readOnly={isBusy}
        onSubmitEditing={submitForm}
      />
      {failure && <LocationFailureBanner failure={failure} />}
      <Button
        label="Use my current location"
        icon="navigate-outline"
        variant="tonal"
        isLoading={runningLookup === 'current'}
        isDisabled={isBusy}
        onPress={saveCurrentLocation}
      />
      {hasHome(user) && (
        <Button label="Remove home location" variant="dangerText" isDisabled={isBusy} onPress={removeHome} />
      )}
      <Note icon="lock-closed-outline" text="Your circles see when you leave, never your address." />
    </StackScreen>
  );
}
