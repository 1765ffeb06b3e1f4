import type { PermissionGate, PermissionStatus } from '../../src/services/device/permission';

export class FakePermissionGate implements PermissionGate {
  permission: PermissionStatus = 'undetermined';
  /** What the user answers to the system prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';

  getPermission = async (): Promise<PermissionStatus> => this.permission;

  requestPermission = async (): Promise<PermissionStatus> => {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  };
}
