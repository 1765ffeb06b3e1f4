import type { ReactElement } from 'react';

import { useVenueField } from '../../hooks/events/use-venue-field';
import type { LocationResult } from '../../services/device/location';
import { Chip, Column, Note, Row, TextField, type IconName } from '../shared';

const GEOCODE_NOTES: Record<LocationResult['status'], { icon: IconName; text: string }> = {
  found: { icon: 'checkmark-circle-outline', text: 'Found on the map.' },
  notFound: { icon: 'help-circle-outline', text: 'Not found on the map. A street address may work.' },
  unavailable: { icon: 'cloud-offline-outline', text: 'We can’t search the map right now.' },
  permissionDenied: {
    icon: 'lock-closed-outline',
    text: 'Location access is off, so we can’t search the map.',
  },
};

export function EventVenueField(): ReactElement {
  const { locationText, error, geocodeResult, suggestions, changeText, selectSuggestion, geocodeText } =
    useVenueField();
  return (
    <Column gap="xs">
      <TextField
        label="Where"
        icon="location-outline"
        placeholder="Place or address"
        autoCapitalize="words"
        returnKeyType="done"
        value={locationText}
        error={error}
        onChangeText={changeText}
        onBlur={geocodeText}
      />
      {suggestions.length > 0 && (
        <Row canWrap gap="xs" role="group" aria-label="Earlier places">
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              role="button"
              icon="time-outline"
              label={suggestion}
              onPress={() => selectSuggestion(suggestion)}
            />
          ))}
        </Row>
      )}
      {geocodeResult && <Note {...GEOCODE_NOTES[geocodeResult.status]} />}
    </Column>
  );
}
