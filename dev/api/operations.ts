// The fake's types follow the functions of src/services/api, so an operation without a handler does not compile.
import type * as accounts from '../../src/services/api/accounts';
import type * as auth from '../../src/services/api/auth';
import type * as circles from '../../src/services/api/circles';
import type * as coverage from '../../src/services/api/coverage';
import type * as drives from '../../src/services/api/drives';
import type * as events from '../../src/services/api/events';
import type * as feeds from '../../src/services/api/feeds';
import type * as forecast from '../../src/services/api/forecast';
import type * as kids from '../../src/services/api/kids';
import type * as notifications from '../../src/services/api/notifications';
import type * as packing from '../../src/services/api/packing';
import type * as rotations from '../../src/services/api/rotations';
import type * as signups from '../../src/services/api/signups';
import type * as standInDrivers from '../../src/services/api/stand-in-drivers';
import type * as sync from '../../src/services/api/sync';
import type { RowDraft } from '../../src/sync/rows/row-overlay';

type RowOperations = typeof accounts &
  typeof circles &
  typeof coverage &
  typeof drives &
  typeof events &
  typeof feeds &
  typeof forecast &
  typeof kids &
  typeof notifications &
  typeof packing &
  typeof rotations &
  typeof signups &
  typeof standInDrivers;

/** `FakeApi` answers the operations of `auth` and `sync` itself. */
type Operations = RowOperations & typeof auth & typeof sync;

export type OperationName = keyof Operations;
export type HandlerName = keyof RowOperations;
export type OperationParams<Name extends OperationName> = Parameters<Operations[Name]>[1];
export type OperationResult<Name extends OperationName> = Awaited<ReturnType<Operations[Name]>>;

/** Checking `name` narrows `params`. */
export type Operation = {
  [Name in OperationName]: { name: Name; params: OperationParams<Name> };
}[OperationName];

export interface HandlerContext {
  /** The rows of every circle and user. */
  rows: RowDraft;
  /** The caller. */
  userId: string;
  now: Date;
  generateId(): string;
}

/** There is no rollback, so a handler throws before its first write. */
export type Handlers = {
  [Name in HandlerName]: (context: HandlerContext, params: OperationParams<Name>) => OperationResult<Name>;
};
