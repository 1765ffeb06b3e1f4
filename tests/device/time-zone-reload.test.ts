import { reloadAppAsync } from 'expo';

import { createFakeAdapters } from '../../dev/fakes';
import { reloadOnTimeZoneChange } from '../../src/services/device/expo/time-zone-reload';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

function launchAndResume({ launchTimeZone, resumeTimeZone }) {
  const { appLifecycle } = createFakeAdapters();
  const getSettings = jest.fn(() => ({ timeZone: launchTimeZone }));
  reloadOnTimeZoneChange(appLifecycle, { getSettings });
  appLifecycle.setForeground(false);
  getSettings.mockReturnValue({ timeZone: resumeTimeZone });
  appLifecycle.setForeground(true);
}

test('reloads when the app resumes in another time zone', () => {
  launchAndResume({ launchTimeZone: 'America/Chicago', resumeTimeZone: 'America/Denver' });

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('keeps running when the app resumes in the same time zone', () => {
  launchAndResume({ launchTimeZone: 'America/Chicago', resumeTimeZone: 'America/Chicago' });

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
