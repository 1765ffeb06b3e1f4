import {
  getMutationDefinition,
  type MutationName,
  type MutationParams,
} from '../../src/sync/mutations/registry';
import type { RowDraft } from '../../src/sync/rows/row-overlay';

/** Runs a mutation's optimistic reducer on `draft` as user-1, on the day before the builders' event. */
export function applyMutation<Name extends MutationName>(
  draft: RowDraft,
  name: Name,
  params: MutationParams<Name>,
) {
  getMutationDefinition(name).reduce?.(draft, params, {
    userId: 'user-1',
    createdAt: '2027-01-11T18:00:00Z',
  });
  return draft;
}
