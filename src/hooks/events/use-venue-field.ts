import { useMemo } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import type { EventFormValues } from '../../domain/events/event-form';
import { findVenue, listVenues, listVenueSuggestions, toLocationResult } from '../../domain/events/venues';
import type { LocationResult } from '../../services/device/location';
import { useDevice } from '../device/use-device';
import { useRows } from '../data/use-rows';

interface VenueField {
  locationText: string;
  error: string | undefined;
  geocodeResult: LocationResult | null;
  suggestions: string[];
  changeText: (locationText: string) => void;
  selectSuggestion: (locationText: string) => void;
  geocodeText: () => void;
}

export function useVenueField(): VenueField {
  const rows = useRows();
  const { location } = useDevice();
  const { control, getValues } = useFormContext<EventFormValues>();
  const { field: textField, fieldState } = useController({ control, name: 'locationText' });
  const { field: resultField } = useController({ control, name: 'geocodeResult' });
  const circleId = useWatch({ control, name: 'circleId' });
  const venues = useMemo(() => listVenues(rows, circleId, new Date()), [rows, circleId]);

  function changeText(locationText: string): void {
    textField.onChange(locationText);
    resultField.onChange(toLocationResult(findVenue(venues, locationText)));
  }

  async function geocodeText(): Promise<void> {
    const { locationText, geocodeResult } = getValues();
    if (!locationText.trim() || geocodeResult?.status === 'found') return;
    const result = await location.geocodeAddress(locationText.trim());
    if (getValues('locationText') === locationText) resultField.onChange(result);
  }

  return {
    locationText: textField.value,
    error: fieldState.error?.message,
    geocodeResult: resultField.value,
    suggestions: listVenueSuggestions(venues, textField.value),
    changeText,
    selectSuggestion: (locationText) => {
      changeText(locationText);
      void geocodeText();
    },
    geocodeText,
  };
}
