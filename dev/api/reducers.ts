import {
  getMutationDefinition,
  type MutationName,
  type MutationParams,
} from '../../src/sync/mutations/registry';
import type { HandlerContext } from './operations';

/** Stores the change that the app shows while the same write is pending. */
export function applyReducer<Name extends MutationName>(
  { rows, userId, now }: HandlerContext,
  name: Name,
  params: MutationParams<Name>,
): void {
  const { reduce } = getMutationDefinition(name);
  if (!reduce) throw new Error(`apply reducer: mutation name=${name} has none`);
  reduce(rows, params, { userId, createdAt: now.toISOString() });
}

/** Returns the handler of an operation that needs nothing beyond its optimistic reducer. */
export function reuseReducer<Name extends MutationName>(
  name: Name,
): (context: HandlerContext, params: MutationParams<Name>) => void {
  return (context, params) => applyReducer(context, name, params);
}
