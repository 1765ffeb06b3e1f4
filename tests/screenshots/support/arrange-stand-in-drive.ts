import { randomUUID } from 'node:crypto';

import { assignDriver } from '../../../src/services/api/drives';
import { createStandInDriver } from '../../../src/services/api/stand-in-drivers';
import { arrangeEvent, arrangeKid, type TestUser } from '../../e2e/support';

/** In `guardian`'s only circle, a stand-in has tomorrow's drop-off. */
export async function arrangeStandInDrive(guardian: TestUser) {
  const kid = await arrangeKid(guardian, (await guardian.listRows('circles'))[0]!);
  const { event, toSlot } = await arrangeEvent(guardian, kid, {
    start: '2027-03-10T17:00:00-06:00',
    end: '2027-03-10T18:30:00-06:00',
    locationText: 'Juniper Park',
  });
  const input = { id: randomUUID(), name: 'Grandma Jo', phone: '312-555-0142' };
  await createStandInDriver(guardian.send, { circleId: kid.circleId, input });
  await assignDriver(guardian.send, {
    driveSlotId: toSlot.id,
    input: { standInDriverId: input.id, expectedDriverId: null },
  });
  return { kid, event, standIn: (await guardian.listRows('standInDrivers'))[0]! };
}
