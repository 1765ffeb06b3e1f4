import {
  findTeamByName,
  listManagedTeams,
  NEW_TEAM_ID,
  type TeamFieldValues,
} from '../../domain/signups/team-form';
import type { CreateSheetInput } from '../../services/api/types';
import { useCurrentUser } from '../data/use-current-user';
import { useDevice } from '../device/use-device';
import { useMutate } from '../data/use-mutate';
import { useRows } from '../data/use-rows';

/** Returns a function that queues a draft, after its team if that is new, and returns the sheet's id. */
export function useCreateSheet(): (team: TeamFieldValues, fields: Omit<CreateSheetInput, 'id'>) => string {
  const rows = useRows();
  const user = useCurrentUser();
  const mutate = useMutate();
  const { idGenerator } = useDevice();

  function findOrCreateTeam({ circleId, teamName }: TeamFieldValues): string {
    const existingTeam = findTeamByName(listManagedTeams(rows, circleId, user.id), teamName);
    if (existingTeam) return existingTeam.id;
    const id = idGenerator.generateId();
    mutate('createTeam', { circleId, input: { id, name: teamName } });
    return id;
  }

  return (team, fields) => {
    const teamId = team.teamId === NEW_TEAM_ID ? findOrCreateTeam(team) : team.teamId;
    const id = idGenerator.generateId();
    mutate('createSheet', { teamId, input: { id, ...fields } });
    return id;
  };
}
