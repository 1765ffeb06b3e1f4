import type { RejectedMutation } from '../stores/mutation-queue-store';
import type { AppRoute } from './routes';

/** Returns the form that can correct a rejected mutation. Without one, the user is offered Retry. */
export function getEditRoute(mutation: RejectedMutation): AppRoute | undefined {
  const rejectionId = mutation.id;
  switch (mutation.name) {
    case 'createEvent':
      return { name: 'EventEditor', params: { rejectionId } };
    case 'updateEvent':
      return { name: 'EventEditor', params: { rejectionId, eventId: mutation.params.eventId } };
    case 'createKid':
      return { name: 'KidEditor', params: { rejectionId, circleId: mutation.params.circleId } };
    case 'updateKid':
      return { name: 'KidEditor', params: { rejectionId, kidId: mutation.params.kidId } };
    case 'createStandInDriver':
      return { name: 'StandInEditor', params: { rejectionId, circleId: mutation.params.circleId } };
    case 'updateStandInDriver':
      return {
        name: 'StandInEditor',
        params: { rejectionId, standInDriverId: mutation.params.standInDriverId },
      };
    case 'createSheet':
      return { name: 'SheetEditor', params: { rejectionId } };
    case 'updateSheet':
      return { name: 'SheetEditor', params: { rejectionId, sheetId: mutation.params.sheetId } };
    default:
      return undefined;
  }
}
