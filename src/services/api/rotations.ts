import type { SendRequest } from './client';
import type * as Api from './types';

/** Plans without storing: a new rotation, or a rebalance if the source has one. */
export function previewRotation(
  send: SendRequest,
  { circleId, input }: { circleId: string; input: Api.PreviewRotationInput },
): Promise<Api.RotationPlan> {
  return send({ method: 'POST', url: `/circles/${circleId}/rotation-preview`, data: input });
}

/** Shares the open future drives of a series or a feed. */
export function createRotation(
  send: SendRequest,
  { circleId, input }: { circleId: string; input: Api.CreateRotationInput },
): Promise<Api.RotationPlan> {
  return send({ method: 'POST', url: `/circles/${circleId}/rotations`, data: input });
}

/** Plans the rotation's own and the open drives again. Hand-made assignments stay. */
export function rebalanceRotation(
  send: SendRequest,
  { rotationId, input }: { rotationId: string; input: Api.RebalanceRotationInput },
): Promise<Api.RotationPlan> {
  return send({ method: 'POST', url: `/rotations/${rotationId}/rebalance`, data: input });
}

/** Confirms all future drives of the caller, or of a stand-in whom the caller assigned. */
export function confirmRotationDrives(
  send: SendRequest,
  { rotationId, input }: { rotationId: string; input: Api.ConfirmRotationDrivesInput },
): Promise<void> {
  return send({ method: 'POST', url: `/rotations/${rotationId}/confirm`, data: input });
}

/** Stops the rotation. Its assignments stay. */
export function deleteRotation(send: SendRequest, { rotationId }: { rotationId: string }): Promise<void> {
  return send({ method: 'DELETE', url: `/rotations/${rotationId}` });
}
