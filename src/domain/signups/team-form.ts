import { z } from 'zod';

import { LIMITS } from '../../services/api/limits';
import type { Team } from '../../services/api/types';
import { createTextSchema } from '../forms/field-schemas';
import { compareByName } from '../ordering';
import { canManageTeam } from '../permissions';
import type { RowView } from '../row-view';

/** The `teamId` of a form whose team is yet to be created from `teamName`. */
export const NEW_TEAM_ID = 'new-team';

export const teamFieldsSchema = z
  .object({ circleId: z.string(), teamId: z.string(), teamName: createTextSchema(LIMITS.Title) })
  .refine(({ teamId, teamName }) => teamId !== NEW_TEAM_ID || teamName !== '', {
    path: ['teamName'],
    error: 'Enter the team’s name.',
  });

export type TeamFieldValues = z.infer<typeof teamFieldsSchema>;

export function listManagedTeams(rows: RowView, circleId: string, userId: string): Team[] {
  return rows
    .listRowsBy('teams', 'circleId', circleId)
    .filter((team) => canManageTeam(rows, team, userId))
    .sort(compareByName);
}

export function getDefaultTeamId(rows: RowView, circleId: string, userId: string): string {
  return listManagedTeams(rows, circleId, userId)[0]?.id ?? NEW_TEAM_ID;
}

export function findTeamByName(teams: Team[], name: string): Team | undefined {
  return teams.find((team) => team.name.toLowerCase() === name.toLowerCase());
}
