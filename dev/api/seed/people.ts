import { subDays } from 'date-fns';

import type { CreateKidInput, UpdateAccountInput } from '../../../src/services/api/types';
import type { FakeApi } from '../fake-api';
import { runHandler } from '../handlers';
import type { HandlerContext } from '../operations';
import { requireRow } from '../scopes';

export const ORGANIZER_EMAIL = 'dana@example.com';

const RIVERA_HOME = { homeAddress: '412 Alder Street', homeLat: 41.975, homeLng: -87.672 };
const SHAH_HOME = { homeAddress: '88 Linden Avenue', homeLat: 41.988, homeLng: -87.661 };
const BELL_HOME = { homeAddress: '1507 Hawthorn Road', homeLat: 41.961, homeLng: -87.69 };

/** A handler that is given a parent's context runs as that parent. */
type Parents = Record<'dana' | 'sam' | 'priya' | 'marcus', HandlerContext>;
type KidIds = Record<'maya' | 'leo' | 'zoe' | 'omar' | 'theo', string>;

export interface SeededCircle extends Parents {
  circleId: string;
  kidIds: KidIds;
  standInDriverId: string;
}

function seedParents(api: FakeApi, timeZone: string): Parents {
  function signUp(email: string, input: UpdateAccountInput): HandlerContext {
    const parent = api.createContext(api.authenticator.createUser(email, timeZone).id);
    runHandler(parent, 'updateAccount', { input });
    return parent;
  }
  return {
    dana: signUp(ORGANIZER_EMAIL, { displayName: 'Dana Rivera', phone: '+13125550117', ...RIVERA_HOME }),
    sam: signUp('sam@example.com', { displayName: 'Sam Rivera', phone: '+13125550118', ...RIVERA_HOME }),
    priya: signUp('priya@example.com', { displayName: 'Priya Shah', phone: '+13125550163', ...SHAH_HOME }),
    marcus: signUp('marcus@example.com', { displayName: 'Marcus Bell', phone: '+13125550129', ...BELL_HOME }),
  };
}

function seedKids({ dana, sam, priya, marcus }: Parents, circleId: string): KidIds {
  function addKid(guardian: HandlerContext, fields: Omit<CreateKidInput, 'id'>): string {
    const id = guardian.generateId();
    runHandler(guardian, 'createKid', { circleId, input: { id, ...fields } });
    return id;
  }
  const guardianUserIds = [sam.userId];
  return {
    maya: addKid(dana, { name: 'Maya', color: '#2F6FDE', guardianUserIds }),
    leo: addKid(dana, { name: 'Leo', color: '#C2540A', guardianUserIds, driverNotes: 'Needs a booster.' }),
    zoe: addKid(priya, { name: 'Zoe', color: '#C9377E', driverNotes: 'Peanut allergy. EpiPen in her bag.' }),
    omar: addKid(priya, { name: 'Omar', color: '#8257DE' }),
    theo: addKid(marcus, { name: 'Theo', color: '#2B8140' }),
  };
}

export function seedCircle(api: FakeApi, timeZone: string): SeededCircle {
  const parents = seedParents(api, timeZone);
  const { dana, sam, priya, marcus } = parents;

  const circleId = dana.generateId();
  const createPastContext = (parent: HandlerContext, dayCount: number): HandlerContext =>
    api.createContext(parent.userId, subDays(parent.now, dayCount));
  runHandler(createPastContext(dana, 28), 'createCircle', {
    input: { id: circleId, name: 'Northside', timeZone },
  });
  const { inviteCode } = requireRow(api.rows, 'circles', circleId);
  runHandler(createPastContext(sam, 27), 'joinCircle', { input: { inviteCode } });
  runHandler(createPastContext(priya, 25), 'joinCircle', { input: { inviteCode } });
  runHandler(createPastContext(marcus, 24), 'joinCircle', { input: { inviteCode } });
  for (const { id, sendAt } of api.rows.listRows('notifications')) {
    api.rows.updateRow('notifications', id, { readAt: sendAt });
  }

  const standIn = { id: dana.generateId(), name: 'Grandma Jo', phone: '+13125550142' };
  runHandler(dana, 'createStandInDriver', { circleId, input: standIn });
  return { ...parents, circleId, kidIds: seedKids(parents, circleId), standInDriverId: standIn.id };
}
