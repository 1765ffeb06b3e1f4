import { getDrivePermissions, type DrivePermissions } from '../../domain/drives/drive-permissions';
import type { Drive } from '../../domain/drives/drives';
import { useCurrentUser } from '../data/use-current-user';
import { useNow } from '../device/use-now';
import { useRows } from '../data/use-rows';

export function useDrivePermissions(drive: Drive): DrivePermissions {
  return getDrivePermissions(useRows(), drive, useCurrentUser().id, useNow());
}
