import type { SendRequest } from './client';
import type * as Api from './types';

/** Creates a team that the caller owns. */
export function createTeam(
  send: SendRequest,
  { circleId, input }: { circleId: string; input: Api.CreateTeamInput },
): Promise<void> {
  return send({ method: 'POST', url: `/circles/${circleId}/teams`, data: input });
}

/** Creates a draft sheet. */
export function createSheet(
  send: SendRequest,
  { teamId, input }: { teamId: string; input: Api.CreateSheetInput },
): Promise<void> {
  return send({ method: 'POST', url: `/teams/${teamId}/sheets`, data: input });
}

/** Changes the given fields and slots. Slots that are not named stay. */
export function updateSheet(
  send: SendRequest,
  { sheetId, input }: { sheetId: string; input: Api.UpdateSheetInput },
): Promise<void> {
  return send({ method: 'PATCH', url: `/sheets/${sheetId}`, data: input });
}

/** Deletes the sheet with its claims. */
export function deleteSheet(send: SendRequest, { sheetId }: { sheetId: string }): Promise<void> {
  return send({ method: 'DELETE', url: `/sheets/${sheetId}` });
}

/** Adds a slot for each game date that has none. */
export function importSeason(
  send: SendRequest,
  { sheetId, input }: { sheetId: string; input: Api.ImportSeasonInput },
): Promise<Api.ImportSeasonResult> {
  return send({ method: 'POST', url: `/sheets/${sheetId}/season-import`, data: input });
}

/** Opens the sheet to claims. */
export function publishSheet(send: SendRequest, { sheetId }: { sheetId: string }): Promise<Api.PortalLink> {
  return send({ method: 'POST', url: `/sheets/${sheetId}/publish` });
}

/** Replaces the portal link. */
export function regeneratePortalLink(
  send: SendRequest,
  { sheetId }: { sheetId: string },
): Promise<Api.PortalLink> {
  return send({ method: 'POST', url: `/sheets/${sheetId}/link` });
}

/** Makes the sheet read-only, with its claims kept. */
export function closeSheet(send: SendRequest, { sheetId }: { sheetId: string }): Promise<void> {
  return send({ method: 'POST', url: `/sheets/${sheetId}/close` });
}

/** Claims for the caller or for someone else. 409 slot_full. */
export function createClaim(
  send: SendRequest,
  { slotId, input }: { slotId: string; input: Api.CreateClaimInput },
): Promise<void> {
  return send({ method: 'POST', url: `/signup-slots/${slotId}/claims`, data: input });
}

/** Releases a claim. */
export function deleteClaim(send: SendRequest, { claimId }: { claimId: string }): Promise<void> {
  return send({ method: 'DELETE', url: `/claims/${claimId}` });
}
