import { circleMutations } from './circles';
import { coverageMutations } from './coverage';
import { driveMutations } from './drives';
import { eventMutations } from './events';
import { kidMutations } from './kids';
import { packingMutations } from './packing';
import { rideMutations } from './rides';
import { rotationMutations } from './rotations';
import { signupMutations } from './signups';
import { standInDriverMutations } from './stand-in-drivers';

/** The mutations whose rejections an overview screen lists. A refused creation has no row to show on. */
export const MUTATION_NAMES = {
  schedule: Object.keys({
    ...eventMutations,
    ...driveMutations,
    ...rideMutations,
    ...coverageMutations,
    ...rotationMutations,
  }),
  signups: Object.keys(signupMutations),
  packing: Object.keys(packingMutations),
  circles: Object.keys({ ...circleMutations, ...kidMutations, ...standInDriverMutations }),
};
