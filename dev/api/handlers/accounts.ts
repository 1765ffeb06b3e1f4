import type { Handlers } from '../operations';
import { reuseReducer } from '../reducers';
import { deleteMember } from '../rules/cascades';

export const accountHandlers = {
  updateAccount: reuseReducer('updateAccount'),
  markNotificationsRead: reuseReducer('markNotificationsRead'),

  deleteAccount(context) {
    const { rows, userId } = context;
    for (const member of rows.listRowsBy('members', 'userId', userId)) deleteMember(context, member);
    rows.deleteRow('users', userId);
  },

  // These two control only push delivery, which the fake does not have.
  registerDevice: () => undefined,
  replaceReminderAcknowledgments: () => undefined,
} satisfies Partial<Handlers>;
