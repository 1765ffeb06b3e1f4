import type {
  CoverageRequest,
  Direction,
  Event,
  Kid,
  ScheduleFeed,
  SignupSheet,
  StandInDriver,
  StandInNotice,
} from '../../services/api/types';
import type { Drive } from '../drives/drives';
import type { Trip } from '../drives/trips';
import type { ConfirmationTarget } from '../rotations/rotations';
import type { RowView } from '../row-view';
import type { SlotSummary } from '../signups/signups';

interface ActionFields {
  /** Of the actions that share an id, the Hub shows the one from the first source. */
  id: string;
  dueAt: Date;
  /** False when another family needs a volunteer. Those actions come after the user's own. */
  isMine: boolean;
}

/** A new kind needs a source in ACTION_SOURCES and a case in HubActionCard. */
export type HubAction = ActionFields &
  (
    | { kind: 'coverageRequest'; drive: Drive; request: CoverageRequest }
    | { kind: 'unsettledDrive'; drive: Drive }
    | { kind: 'unansweredDrives'; drives: Drive[] }
    | { kind: 'rotationDrives'; target: ConfirmationTarget; firstDrive: Drive; driveCount: number }
    | { kind: 'standInNotice'; notice: StandInNotice; standIn: StandInDriver }
    | { kind: 'unseatedKids'; event: Event; direction: Direction; kids: Kid[] }
    | { kind: 'timeNotSet'; event: Event; kids: Kid[] }
    | { kind: 'unclaimedDuties'; sheet: SignupSheet; duties: SlotSummary[] }
    | { kind: 'newGames'; sheet: SignupSheet; games: Event[] }
    | { kind: 'failingFeed'; feed: ScheduleFeed }
  );

export type HubActionOf<Kind extends HubAction['kind']> = Extract<HubAction, { kind: Kind }>;

export interface ActionContext {
  rows: RowView;
  userId: string;
  now: Date;
  /** The trips of the next seven days that are not over. */
  weekTrips: Trip[];
}
