import { randomUUID } from 'node:crypto';

import { createStandInDriver } from '../../../src/services/api/stand-in-drivers';
import { KID_COLORS } from '../../../src/theme/colors';
import { arrangeCircle, arrangeKid, type TestUser } from '../../e2e/support';
import type { ApiServer } from '../../e2e/support/api-server';
import { createTestUser } from '../../e2e/support/test-user';
import type { Dataset } from './datasets';

const HOME = { homeAddress: '418 Alder Lane, Evanston', homeLat: 42.01, homeLng: -87.69 };
const TEAMMATE_NAMES = ['Omar', 'Ivy', 'Noah', 'Ava', 'Eli', 'Ruby'];

export type People = Awaited<ReturnType<typeof arrangePeople>>;

/** Three families and a stand-in. Dana organizes the circle, and shares Maya and Leo with Sam. */
export async function arrangePeople(server: ApiServer, { formatName, formatTitle, riderCount }: Dataset) {
  const createParent = (name: string, phone: string) =>
    createTestUser(server, { displayName: formatName(name), phone, ...HOME });
  const [dana, sam, priya, marcus] = await Promise.all([
    createParent('Dana Rivera', '312-555-0117'),
    createParent('Sam Rivera', '312-555-0128'),
    createParent('Priya Shah', '312-555-0163'),
    createParent('Marcus Bell', '312-555-0184'),
  ]);
  const circle = await arrangeCircle(dana, [sam, priya, marcus], formatTitle('Northside'));

  const createKid = (name: string, colorIndex: number, guardians: [TestUser, ...TestUser[]], notes = '') =>
    arrangeKid(guardians[0], circle, {
      name: formatName(name),
      color: KID_COLORS[colorIndex]!.hex,
      guardianUserIds: guardians.map(({ id }) => id),
      driverNotes: notes,
    });
  const maya = await createKid('Maya', 0, [dana, sam]);
  const leo = await createKid('Leo', 3, [dana, sam]);
  const zoe = await createKid('Zoe', 1, [priya], 'Needs a booster seat.');
  const teammates = await Promise.all(
    TEAMMATE_NAMES.slice(0, riderCount - 2).map((name, index) => createKid(name, index + 2, [marcus])),
  );

  const input = { id: randomUUID(), name: formatName('Grandma Jo'), phone: '312-555-0142' };
  await createStandInDriver(dana.send, { circleId: circle.id, input });
  const standIn = (await dana.listRows('standInDrivers'))[0]!;

  return { dana, sam, priya, marcus, circle, maya, leo, zoe, riders: [maya, zoe, ...teammates], standIn };
}
