import * as api from '../../services/api/notifications';
import { defineMutation } from './definition';

export const notificationMutations = {
  markNotificationsRead: defineMutation({
    send: api.markNotificationsRead,
    reduce(draft, { input }, { createdAt }) {
      for (const id of input.ids) {
        const isUnread = draft.getRow('notifications', id)?.readAt === null;
        if (isUnread) draft.updateRow('notifications', id, { readAt: createdAt });
      }
    },
    getItemIds: ({ input }) => input.ids,
    describe: () => 'Mark notifications as read',
  }),
};
