import { canDeleteStandIn } from '../../../src/domain/circles/stand-ins';
import { createError } from '../errors';
import type { HandlerContext } from '../operations';

export function checkCanDeleteStandIn({ rows, userId, now }: HandlerContext, standInDriverId: string): void {
  if (!canDeleteStandIn(rows, standInDriverId, userId, now))
    throw createError('forbidden', `standInDriverId=${standInDriverId}`);
}
