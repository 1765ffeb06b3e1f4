import type { DriveSlot, SyncChanges } from '../../src/services/api/types';
import {
  buildCircle,
  buildDriveSlot,
  buildEvent,
  buildKid,
  buildMember,
  buildStandInDriver,
} from './builders';

/**
 * Dana (user-1, signed in) is the guardian of Maya (kid-1), Sam (user-2, the organizer) of Omar (kid-2), and
 * Priya (user-3, no phone) of Zoe (kid-3). Maya's practice has one open drop-off.
 */
export function buildCarpoolRows(overrides: SyncChanges = {}): SyncChanges {
  return {
    circles: [buildCircle({ ownerId: 'user-2' })],
    members: [
      buildMember({ role: 'member', phone: '+13125550101' }),
      buildMember({ id: 'member-2', userId: 'user-2', displayName: 'Sam', phone: '+13125550102' }),
      buildMember({ id: 'member-3', userId: 'user-3', displayName: 'Priya', role: 'member' }),
    ],
    kids: [
      buildKid(),
      buildKid({
        id: 'kid-2',
        profileId: 'profile-2',
        name: 'Omar',
        guardianUserIds: ['user-2'],
        driverNotes: 'Booster seat',
      }),
      buildKid({ id: 'kid-3', profileId: 'profile-3', name: 'Zoe', guardianUserIds: ['user-3'] }),
    ],
    standInDrivers: [buildStandInDriver()],
    events: [buildEvent({ locationText: 'Juniper Park' })],
    driveSlots: [buildDriveSlot()],
    ...overrides,
  };
}

/** A drive that `driverUserId` took. */
export function buildTakenSlot(driverUserId: string, overrides: Partial<DriveSlot> = {}): DriveSlot {
  return buildDriveSlot({
    state: 'assigned',
    isConfirmed: true,
    driverUserId,
    assignedByUserId: driverUserId,
    ...overrides,
  });
}

/** An unconfirmed drive that `assignedByUserId` gave to the stand-in. */
export function buildStandInSlot(assignedByUserId: string): DriveSlot {
  return buildDriveSlot({ state: 'assigned', standInDriverId: 'stand-in-1', assignedByUserId });
}
