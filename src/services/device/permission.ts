/** After `denied`, the system may not prompt again: lead the user to its settings. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionGate {
  /** Never prompts. */
  getPermission(): Promise<PermissionStatus>;
  /** Prompts while the status is `undetermined`. */
  requestPermission(): Promise<PermissionStatus>;
}
