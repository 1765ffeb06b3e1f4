import { buildKidCopy, listCopyableKids } from '../../domain/circles/kid-copies';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { Kid } from '../../services/api/types';
import { useCurrentUser } from '../data/use-current-user';
import { useDevice } from '../device/use-device';
import { useMutate } from '../data/use-mutate';
import { useRows } from '../data/use-rows';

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
