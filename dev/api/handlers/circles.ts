import { findMember, listCircleKids, listMembers } from '../../../src/domain/circles/people';
import type { Circle } from '../../../src/services/api/types';
import { createError } from '../errors';
import type { HandlerContext, Handlers } from '../operations';
import { generateInvite, generateStandInUrl } from '../random-text';
import { applyReducer, reuseReducer } from '../reducers';
import { deleteKid, deleteMember, removeRotationDriver } from '../rules/cascades';
import { addGuardians, addNewGuardiansToCopies, listGuardianIdsOfCopies } from '../rules/guardians';
import { getCallerName, sendNotification } from '../rules/notifications';
import { requireRow } from '../scopes';

function addMember(context: HandlerContext, circle: Circle): void {
  const { rows, userId, now } = context;
  const { displayName, phone } = requireRow(rows, 'users', userId);
  const id = context.generateId();
  const joinedAt = now.toISOString();
  rows.insertRow('members', {
    id,
    circleId: circle.id,
    userId,
    role: 'member',
    joinedAt,
    displayName,
    phone,
  });
  for (const kid of listCircleKids(rows, circle.id)) {
    if (listGuardianIdsOfCopies(context, kid).includes(userId)) addGuardians(context, kid, [userId]);
  }

  const recipientIds = listMembers(rows, circle.id).map((member) => member.userId);
  sendNotification(context, recipientIds, {
    kind: 'member_joined',
    refId: id,
    title: `${getCallerName(context)} joined ${circle.name}`,
    body: `${displayName} can now see the schedule and take drives.`,
    targetType: 'circle',
    targetId: circle.id,
  });
}

export const circleHandlers = {
  renameCircle: reuseReducer('renameCircle'),
  updateStandInDriver: reuseReducer('updateStandInDriver'),
  dismissStandInNotice: reuseReducer('dismissStandInNotice'),

  createCircle(context, params) {
    applyReducer(context, 'createCircle', params);
    context.rows.updateRow('circles', params.input.id, generateInvite());
  },

  joinCircle(context, { input }) {
    const { rows, userId } = context;
    const text = input.inviteCode.toUpperCase().replace(/[\s-]/g, '');
    const circle = rows.listRows('circles').find(({ inviteCode }) => text.includes(inviteCode));
    if (!circle) throw createError('unknown_invite_code');
    if (!findMember(rows, circle.id, userId)) addMember(context, circle);
    return { circleId: circle.id };
  },

  rotateInviteCode: ({ rows }, { circleId }) => rows.updateRow('circles', circleId, generateInvite()),

  removeMember(context, { circleId, userId }) {
    const member = findMember(context.rows, circleId, userId);
    if (!member) throw createError('not_found', `userId=${userId}`);
    deleteMember(context, member);
  },

  createKid(context, params) {
    const source = context.rows.getRow('kids', params.input.sourceKidId);
    const oldGuardianIds = source ? listGuardianIdsOfCopies(context, source) : [];
    applyReducer(context, 'createKid', params);
    const kid = requireRow(context.rows, 'kids', params.input.id);
    addGuardians(context, kid, oldGuardianIds);
    addNewGuardiansToCopies(context, kid, oldGuardianIds);
  },

  updateKid(context, params) {
    const oldGuardianIds = requireRow(context.rows, 'kids', params.kidId).guardianUserIds;
    applyReducer(context, 'updateKid', params);
    addNewGuardiansToCopies(context, requireRow(context.rows, 'kids', params.kidId), oldGuardianIds);
  },

  deleteKid: (context, { kidId }) => deleteKid(context, kidId),

  createStandInDriver(context, params) {
    applyReducer(context, 'createStandInDriver', params);
    context.rows.updateRow('standInDrivers', params.input.id, { linkUrl: generateStandInUrl() });
  },

  regenerateStandInLink: ({ rows }, { standInDriverId }) =>
    rows.updateRow('standInDrivers', standInDriverId, { linkUrl: generateStandInUrl() }),

  deleteStandInDriver(context, params) {
    const { id, circleId } = requireRow(context.rows, 'standInDrivers', params.standInDriverId);
    applyReducer(context, 'deleteStandInDriver', params);
    removeRotationDriver(context, circleId, id);
  },
} satisfies Partial<Handlers>;
