import { accountMutations } from './accounts';
import { circleMutations } from './circles';
import { coverageMutations } from './coverage';
import type { MutationDefinition } from './definition';
import { driveMutations } from './drives';
import { eventMutations } from './events';
import { feedMutations } from './feeds';
import { kidMutations } from './kids';
import { notificationMutations } from './notifications';
import { packingMutations } from './packing';
import { rideMutations } from './rides';
import { rotationMutations } from './rotations';
import { signupMutations } from './signups';
import { standInDriverMutations } from './stand-in-drivers';

// Each name is an operationId of the contract. Names and params are persisted in users' queues.
const DEFINITIONS = {
  ...accountMutations,
  ...circleMutations,
  ...coverageMutations,
  ...driveMutations,
  ...eventMutations,
  ...feedMutations,
  ...kidMutations,
  ...notificationMutations,
  ...packingMutations,
  ...rideMutations,
  ...rotationMutations,
  ...signupMutations,
  ...standInDriverMutations,
};

export type MutationName = keyof typeof DEFINITIONS;
export type MutationParams<Name extends MutationName> = Parameters<(typeof DEFINITIONS)[Name]['send']>[1];

/** A write as plain JSON. Checking `name` narrows `params`. */
export type Mutation = { [Name in MutationName]: { name: Name; params: MutationParams<Name> } }[MutationName];

export function getMutationDefinition<Name extends MutationName>(
  name: Name,
): MutationDefinition<MutationParams<Name>> {
  const definitions: { [Key in MutationName]: MutationDefinition<MutationParams<Key>> } = DEFINITIONS;
  return definitions[name];
}
