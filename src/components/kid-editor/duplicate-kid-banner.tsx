import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { findKidByName } from '../../domain/circles/kid-copies';
import type { KidFormValues } from '../../domain/circles/kid-form';
import { formatNameList } from '../../domain/names';
import { getMemberName, listCircleKids } from '../../domain/circles/people';
import { canEditKid } from '../../domain/permissions';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useRows } from '../../hooks/data/use-rows';
import { GuardianRequestButton } from '../circle/guardian-request-button';
import { Banner } from '../shared';

/** Shows when a new kid has the name of one whom another member has added. */
export function DuplicateKidBanner({ control }: { control: Control<KidFormValues> }): ReactElement | null {
  const rows = useRows();
  const userId = useCurrentUser().id;
  const [circleId, name] = useWatch({ control, name: ['circleId', 'name'] });
  const kid = findKidByName(listCircleKids(rows, circleId), name);
  if (!kid || canEditKid(kid, userId)) return null;
  const guardianNames = formatNameList(kid.guardianUserIds.map((id) => getMemberName(rows, circleId, id)));
  return (
    <Banner
      tone="warning"
      icon="people-outline"
      message={`${kid.name} is already in this circle`}
      detail={`If that’s your kid, ${guardianNames} can add you as a parent.`}
    >
      <GuardianRequestButton kid={kid} />
    </Banner>
  );
}
