import * as api from '../../services/api/accounts';
import { defineMutation } from './definition';

export const accountMutations = {
  updateAccount: defineMutation({
    send: api.updateAccount,
    reduce(draft, { input }, { userId }) {
      const user = draft.getRow('users', userId);
      if (!user) return;
      const updatedUser = { ...user, ...input, notifyPrefs: { ...user.notifyPrefs, ...input.notifyPrefs } };
      draft.updateRow('users', userId, updatedUser);
      for (const member of draft.listRowsBy('members', 'userId', userId)) {
        draft.updateRow('members', member.id, {
          displayName: updatedUser.displayName,
          phone: updatedUser.phone,
        });
      }
    },
    // A device holds only its own user's row.
    getItemIds: (_params, rows) => rows.listRows('users').map((user) => user.id),
    describe: () => 'Update your settings',
  }),
};
