import type { HandlerContext, HandlerName, Handlers, OperationParams, OperationResult } from '../operations';
import { createMissingCars, updateDepartures } from '../rules/drive-slots';
import { accountHandlers } from './accounts';
import { circleHandlers } from './circles';
import { driveHandlers } from './drives';
import { eventHandlers } from './events';
import { feedHandlers } from './feeds';
import { packingHandlers } from './packing';
import { rotationHandlers } from './rotations';
import { signupHandlers } from './signups';

const HANDLERS: Handlers = {
  ...accountHandlers,
  ...circleHandlers,
  ...driveHandlers,
  ...eventHandlers,
  ...feedHandlers,
  ...packingHandlers,
  ...rotationHandlers,
  ...signupHandlers,
};

/** Runs one operation, then derives the cars and departure times, so that no handler has to. */
export function runHandler<Name extends HandlerName>(
  context: HandlerContext,
  name: Name,
  params: OperationParams<Name>,
): OperationResult<Name> {
  const result = HANDLERS[name](context, params);
  createMissingCars(context);
  updateDepartures(context);
  return result;
}
