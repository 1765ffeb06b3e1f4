import { getDrivePermissions, type DrivePermissions } from '../domain/drive-permissions';
import type { Drive } from '../domain/drives';
import { useCurrentUser } from './use-current-user';
import { useNow } from './use-now';
import { useRows } from './use-rows';

export function useDrivePermissions(drive: Drive): DrivePermissions {
  return getDrivePermissions(useRows(), drive, useCurrentUser().id, useNow());
}
