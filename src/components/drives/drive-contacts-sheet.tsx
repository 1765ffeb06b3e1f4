import type { ReactElement } from 'react';

import { isGuardian } from '../../domain/circles/people';
import { listOtherGuardians } from '../../domain/drives/drive-messages';
import { formatDriveSchedule, formatDriveTitle } from '../../domain/drives/drive-text';
import type { Drive } from '../../domain/drives/drives';
import { formatNameList } from '../../domain/names';
import { formatPhone } from '../../domain/phone';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useRows } from '../../hooks/data/use-rows';
import { useCallPhone } from '../../hooks/device/use-call-phone';
import { useLocale } from '../../hooks/device/use-locale';
import { useNow } from '../../hooks/device/use-now';
import type { Disclosure } from '../../hooks/use-disclosure';
import type { Kid, Member } from '../../services/api/types';
import { Avatar, BottomSheet, Field, IconButton, ListRow, Note, RowGroup, Text, VenueCard } from '../shared';

function GuardianRow({ guardian, riders }: { guardian: Member; riders: Kid[] }): ReactElement {
  const callPhone = useCallPhone();
  const { regionCode } = useLocale();
  const { displayName, phone, userId } = guardian;
  const kidNames = riders.filter((kid) => isGuardian(kid, userId)).map((kid) => kid.name);

  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={phone ? formatPhone(phone, regionCode) : 'No phone number'}
      action={
        phone && (
          <IconButton icon="call-outline" label={`Call ${displayName}`} onPress={() => callPhone(phone)} />
        )
      }
    >
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        Parent of {formatNameList(kidNames)}
      </Text>
    </ListRow>
  );
}

/** What a driver needs on the way: the venue, the riders' notes and a parent to call. */
export function DriveContactsSheet({ drive, sheet }: { drive: Drive; sheet: Disclosure }): ReactElement {
  const guardians = listOtherGuardians(useRows(), drive, useCurrentUser().id);
  return (
    <BottomSheet
      title={formatDriveTitle(drive)}
      subtitle={formatDriveSchedule(drive, useNow(), useLocale())}
      isOpen={sheet.isOpen}
      onClose={sheet.close}
    >
      <VenueCard event={drive.event} />
      <Field label="Riders">
        {drive.riders.length === 0 && <Note text="Nobody is in this car yet." />}
        <RowGroup>
          {drive.riders.map((kid) => (
            <ListRow
              key={kid.id}
              leading={<Avatar name={kid.name} color={kid.color} />}
              title={kid.name}
              subtitle={kid.driverNotes}
            />
          ))}
        </RowGroup>
      </Field>
      {guardians.length > 0 && (
        <Field label="Parents">
          <RowGroup>
            {guardians.map((guardian) => (
              <GuardianRow key={guardian.id} guardian={guardian} riders={drive.riders} />
            ))}
          </RowGroup>
        </Field>
      )}
    </BottomSheet>
  );
}
