import type { SendRequest } from './client';
import type * as Api from './types';

/** Adds an empty car to one direction. */
export function createDriveSlot(
  send: SendRequest,
  { eventId, input }: { eventId: string; input: Api.CreateDriveSlotInput },
): Promise<void> {
  return send({ method: 'POST', url: `/events/${eventId}/drive-slots`, data: input });
}

/** False deletes the direction's cars. True creates them again. */
export function setRideNeeded(
  send: SendRequest,
  {
    eventId,
    direction,
    applyTo,
    input,
  }: { eventId: string; direction: Api.Direction; applyTo?: Api.ApplyTo; input: Api.SetRideNeededInput },
): Promise<void> {
  return send({
    method: 'PUT',
    url: `/events/${eventId}/directions/${direction}`,
    params: { applyTo },
    data: input,
  });
}

/** States which car, if any, a kid rides in for one direction. */
export function setRide(
  send: SendRequest,
  {
    eventId,
    direction,
    kidId,
    input,
  }: { eventId: string; direction: Api.Direction; kidId: string; input: Api.SetRideInput },
): Promise<void> {
  return send({
    method: 'PUT',
    url: `/events/${eventId}/directions/${direction}/rides/${kidId}`,
    data: input,
  });
}

/** Changes the seats. */
export function updateDriveSlot(
  send: SendRequest,
  { driveSlotId, input }: { driveSlotId: string; input: Api.UpdateDriveSlotInput },
): Promise<void> {
  return send({ method: 'PATCH', url: `/drive-slots/${driveSlotId}`, data: input });
}

/** Removes a car, unless it is the last of its direction. Its riders then need a ride. */
export function deleteDriveSlot(send: SendRequest, { driveSlotId }: { driveSlotId: string }): Promise<void> {
  return send({ method: 'DELETE', url: `/drive-slots/${driveSlotId}` });
}

/** Makes the caller the driver. 409 already_covered if someone else holds the drive. */
export function takeDriveSlot(
  send: SendRequest,
  { driveSlotId, input }: { driveSlotId: string; input?: Api.ExpectedDriveInput },
): Promise<void> {
  return send({ method: 'POST', url: `/drive-slots/${driveSlotId}/take`, data: input });
}

/** Sets, replaces or removes the driver. 409 already_covered unless the current driver is expectedDriverId. */
export function assignDriver(
  send: SendRequest,
  { driveSlotId, input }: { driveSlotId: string; input: Api.AssignDriverInput },
): Promise<void> {
  return send({ method: 'POST', url: `/drive-slots/${driveSlotId}/assign`, data: input });
}

/** Confirms the drive or reopens it, as its driver or as whoever assigned its stand-in. */
export function answerAssignment(
  send: SendRequest,
  { driveSlotId, input }: { driveSlotId: string; input: Api.AnswerAssignmentInput },
): Promise<void> {
  return send({ method: 'POST', url: `/drive-slots/${driveSlotId}/answer`, data: input });
}
