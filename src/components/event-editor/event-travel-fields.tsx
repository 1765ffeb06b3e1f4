import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { hasHome } from '../../domain/account/home-location';
import type { EventFormValues } from '../../domain/events/event-form';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { Column, FieldPair, FormTextField, Note } from '../shared';

interface TravelSources {
  hasOverride: boolean;
  hasCoordinates: boolean;
  hasHomeLocation: boolean;
}

function describeTravel({ hasOverride, hasCoordinates, hasHomeLocation }: TravelSources): string {
  if (hasOverride) return 'Every driver’s leave-by time uses this travel time.';
  if (!hasCoordinates) return 'Without a place on the map or a travel time, travel is a 20 min guess.';
  if (!hasHomeLocation) return 'Your travel is a 20 min guess until you add your home in Settings.';
  return 'Travel is estimated from each driver’s home.';
}

export function EventTravelFields(): ReactElement {
  const { control } = useFormContext<EventFormValues>();
  const [travelDurationText, geocodeResult] = useWatch({
    control,
    name: ['travelDurationText', 'geocodeResult'],
  });
  const user = useCurrentUser();
  const travelNote = describeTravel({
    hasOverride: travelDurationText.trim() !== '',
    hasCoordinates: geocodeResult?.status === 'found',
    hasHomeLocation: hasHome(user),
  });
  return (
    <Column gap="sm">
      <FieldPair>
        <FormTextField
          control={control}
          name="arrivalOffsetText"
          label="Arrive early (min)"
          icon="hourglass-outline"
          placeholder="0"
          inputMode="numeric"
          returnKeyType="done"
        />
        <FormTextField
          control={control}
          name="travelDurationText"
          label="Travel time (min)"
          icon="car-outline"
          placeholder="Automatic"
          inputMode="numeric"
          returnKeyType="done"
        />
      </FieldPair>
      <Note text={travelNote} />
    </Column>
  );
}
