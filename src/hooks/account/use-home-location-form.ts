import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { hasHome, homeFormSchema } from '../../domain/account/home-location';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { User } from '../../services/api/types';
import type { Coordinates } from '../../services/device/location';
import { useConfirm } from '../device/use-confirm';
import { useCurrentUser } from '../data/use-current-user';
import { useDevice } from '../device/use-device';
import { useMutate } from '../data/use-mutate';
import { useUnsavedChangesGuard } from '../use-unsaved-changes-guard';

const NOT_FOUND_MESSAGE =
  'We couldn’t find that address. Check the spelling, and add the city or postal code.';
const REMOVE_DIALOG = {
  title: 'Remove your home location?',
  message: 'We’ll guess 20 minutes for your drives, so leave-by times and reminders may move.',
  confirmLabel: 'Remove',
};

type Lookup = 'address' | 'current';

export interface LookupFailure {
  lookup: Lookup;
  isPermissionDenied: boolean;
}

interface HomeLocationForm {
  user: User;
  control: Control<{ address: string }>;
  runningLookup: Lookup | null;
  /** An address that was not found is the field's error instead. */
  failure: LookupFailure | null;
  submitForm: () => void;
  saveCurrentLocation: () => void;
  removeHome: () => void;
}

export function useHomeLocationForm(): HomeLocationForm {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const mutate = useMutate();
  const confirm = useConfirm();
  const { location } = useDevice();
  const [runningLookup, setRunningLookup] = useState<Lookup | null>(null);
  const [failure, setFailure] = useState<LookupFailure | null>(null);
  const savedAddress = user.homeAddress ?? '';
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(homeFormSchema),
    defaultValues: { address: savedAddress },
  });
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);

  function closeEditor(): void {
    allowLeaving();
    navigation.goBack();
  }

  function saveHome(homeAddress: string | null, coordinates: Coordinates | null): void {
    mutate('updateAccount', {
      input: { homeAddress, homeLat: coordinates?.lat ?? null, homeLng: coordinates?.lng ?? null },
    });
    closeEditor();
  }

  /** A null `address` looks up the device's position. */
  async function lookUpHome(address: string | null): Promise<void> {
    const lookup = address ? 'address' : 'current';
    setFailure(null);
    setRunningLookup(lookup);
    const result = await (address ? location.geocodeAddress(address) : location.getCurrentLocation());
    setRunningLookup(null);
    // Leaving the screen during a lookup cancels it.
    if (!navigation.isFocused()) return;

    if (result.status === 'found') saveHome(address, result.coordinates);
    else if (result.status === 'notFound' && address) setError('address', { message: NOT_FOUND_MESSAGE });
    else setFailure({ lookup, isPermissionDenied: result.status === 'permissionDenied' });
  }

  function removeHome(): void {
    void confirm(REMOVE_DIALOG, () => saveHome(null, null));
  }

  function submitAddress({ address }: { address: string }): void {
    const isUnchanged = hasHome(user) ? address === savedAddress : address === '';
    if (isUnchanged) closeEditor();
    else if (address === '') removeHome();
    else void lookUpHome(address);
  }

  return {
    user,
    control,
    runningLookup,
    failure,
    submitForm: handleSubmit(submitAddress),
    saveCurrentLocation: () => lookUpHome(null),
    removeHome,
  };
}
