import type { RowView } from '../../domain/row-view';
import type { ApiOperation } from '../../services/api/client';
import type { RowDraft } from '../rows/row-overlay';

interface ReducerContext {
  /** The user who made the mutation. */
  userId: string;
  /** When it was queued. Reducers use it in place of the clock. */
  createdAt: string;
}

export interface MutationDefinition<Params> {
  send: ApiOperation<Params, void>;
  /**
   * Makes the least change that shows the write, and is absent if only the server knows the result.
   * It runs on every replay, so it must be pure, tolerate missing rows, and tolerate rows that
   * already hold its effect.
   */
  reduce?: (draft: RowDraft, params: Params, context: ReducerContext) => void;
  /** Returns the ids of the rows that show the write as pending or rejected. `rows` precede the write. */
  getItemIds: (params: Params, rows: RowView) => string[];
  /** Returns a short phrase for users, such as "Add Maya". `rows` precede the write. */
  describe: (params: Params, rows: RowView) => string;
}

/** Infers `Params` from `send`. */
export function defineMutation<Params>(definition: MutationDefinition<Params>): MutationDefinition<Params> {
  return definition;
}
