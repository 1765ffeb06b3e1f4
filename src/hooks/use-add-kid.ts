import { buildKidCopy, listCopyableKids } from '../domain/kid-copies';
import { useAppNavigation } from '../navigation/use-app-navigation';
import type { Kid } from '../services/api/types';
import { useCurrentUser } from './use-current-user';
import { useDevice } from './use-device';
import { useMutate } from './use-mutate';
import { useRows } from './use-rows';

interface AddKidActions {
  /** The user's kids from other circles. */
  copyableKids: Kid[];
  copyKid: (kid: Kid) => void;
  openNewKid: () => void;
}

export function useAddKid(circleId: string): AddKidActions {
  const navigation = useAppNavigation();
  const rows = useRows();
  const user = useCurrentUser();
  const mutate = useMutate();
  const { idGenerator } = useDevice();
  return {
    copyableKids: listCopyableKids(rows, circleId, user.id),
    copyKid(kid) {
      const input = { id: idGenerator.generateId(), ...buildKidCopy(rows, kid, circleId) };
      mutate('createKid', { circleId, input });
    },
    openNewKid: () => navigation.navigate('KidEditor', { circleId }),
  };
}
