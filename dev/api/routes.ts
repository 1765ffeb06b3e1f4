import { createError } from './errors';
import type { OperationName } from './operations';

/** A path parameter has the name that the operation's function in src/services/api gives it. */
const ROUTES: Record<OperationName, string> = {
  updateAccount: 'PATCH /me',
  deleteAccount: 'DELETE /me',
  requestSignInCode: 'POST /auth/code',
  verifySignInCode: 'POST /auth/verify',
  signOut: 'POST /auth/sign-out',
  createCircle: 'POST /circles',
  joinCircle: 'POST /circles/join',
  renameCircle: 'PATCH /circles/:circleId',
  rotateInviteCode: 'POST /circles/:circleId/invite-code',
  removeMember: 'DELETE /circles/:circleId/members/:userId',
  createCoverageRequest: 'POST /drive-slots/:driveSlotId/coverage',
  acceptCoverageRequest: 'POST /coverage/:coverageRequestId/accept',
  declineCoverageRequest: 'POST /coverage/:coverageRequestId/decline',
  withdrawCoverageRequest: 'POST /coverage/:coverageRequestId/withdraw',
  createDriveSlot: 'POST /events/:eventId/drive-slots',
  setRideNeeded: 'PUT /events/:eventId/directions/:direction',
  setRide: 'PUT /events/:eventId/directions/:direction/rides/:kidId',
  updateDriveSlot: 'PATCH /drive-slots/:driveSlotId',
  deleteDriveSlot: 'DELETE /drive-slots/:driveSlotId',
  takeDriveSlot: 'POST /drive-slots/:driveSlotId/take',
  assignDriver: 'POST /drive-slots/:driveSlotId/assign',
  answerAssignment: 'POST /drive-slots/:driveSlotId/answer',
  createEvent: 'POST /circles/:circleId/events',
  updateEvent: 'PATCH /events/:eventId',
  deleteEvent: 'DELETE /events/:eventId',
  createFeed: 'POST /circles/:circleId/feeds',
  uploadFeed: 'POST /circles/:circleId/feed-uploads',
  updateFeed: 'PATCH /feeds/:feedId',
  deleteFeed: 'DELETE /feeds/:feedId',
  refreshFeed: 'POST /feeds/:feedId/refresh',
  getForecast: 'GET /forecast',
  createKid: 'POST /circles/:circleId/kids',
  updateKid: 'PATCH /kids/:kidId',
  deleteKid: 'DELETE /kids/:kidId',
  registerDevice: 'PUT /me/device',
  replaceReminderAcknowledgments: 'PUT /me/reminder-acknowledgments',
  markNotificationsRead: 'POST /notifications/read',
  createPackingList: 'POST /packing-lists',
  updatePackingList: 'PATCH /packing-lists/:listId',
  deletePackingList: 'DELETE /packing-lists/:listId',
  uncheckPackingList: 'POST /packing-lists/:listId/uncheck',
  createPackingItem: 'POST /packing-lists/:listId/items',
  updatePackingItem: 'PATCH /packing-items/:itemId',
  deletePackingItem: 'DELETE /packing-items/:itemId',
  previewRotation: 'POST /circles/:circleId/rotation-preview',
  createRotation: 'POST /circles/:circleId/rotations',
  rebalanceRotation: 'POST /rotations/:rotationId/rebalance',
  confirmRotationDrives: 'POST /rotations/:rotationId/confirm',
  deleteRotation: 'DELETE /rotations/:rotationId',
  createTeam: 'POST /circles/:circleId/teams',
  createSheet: 'POST /teams/:teamId/sheets',
  updateSheet: 'PATCH /sheets/:sheetId',
  deleteSheet: 'DELETE /sheets/:sheetId',
  importSeason: 'POST /sheets/:sheetId/season-import',
  publishSheet: 'POST /sheets/:sheetId/publish',
  regeneratePortalLink: 'POST /sheets/:sheetId/link',
  closeSheet: 'POST /sheets/:sheetId/close',
  createClaim: 'POST /signup-slots/:slotId/claims',
  deleteClaim: 'DELETE /claims/:claimId',
  createStandInDriver: 'POST /circles/:circleId/stand-in-drivers',
  updateStandInDriver: 'PATCH /stand-in-drivers/:standInDriverId',
  deleteStandInDriver: 'DELETE /stand-in-drivers/:standInDriverId',
  regenerateStandInLink: 'POST /stand-in-drivers/:standInDriverId/link',
  dismissStandInNotice: 'DELETE /stand-in-notices/:noticeId',
  getChanges: 'GET /sync',
};

interface RouteMatch {
  name: OperationName;
  pathParams: Record<string, string>;
}

function matchTemplate(template: string, route: string): Record<string, string> | undefined {
  const templateSegments = template.split('/');
  const segments = route.split('/');
  if (segments.length !== templateSegments.length) return undefined;

  const pathParams: Record<string, string> = {};
  for (const [index, segment] of segments.entries()) {
    const templateSegment = templateSegments[index];
    if (templateSegment?.startsWith(':')) pathParams[templateSegment.slice(1)] = segment;
    else if (templateSegment !== segment) return undefined;
  }
  return pathParams;
}

/** `route` is a method and a path, such as `GET /sync`. */
export function matchRoute(route: string): RouteMatch {
  for (const [name, template] of Object.entries(ROUTES)) {
    const pathParams = matchTemplate(template, route);
    if (pathParams) return { name: name as OperationName, pathParams };
  }
  throw createError('not_found', `route=${route}`);
}
