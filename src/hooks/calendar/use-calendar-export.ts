import { useEffect, useState } from 'react';

import { showToast } from '../../components/shared';
import type { ExportTarget } from '../../domain/calendar/calendar-entries';
import { formatCount } from '../../domain/text';
import { useAppServices } from '../data/use-app-services';
import { useCalendarPermission } from './use-calendar-permission';

const FAILURE_MESSAGE = 'We couldn’t change your calendar. Check that this phone has one you can edit.';

interface CalendarExport {
  isExported: boolean;
  isPermissionDenied: boolean;
  exportEntry: () => void;
  removeEntry: () => void;
}

function useIsExported({ type, id }: ExportTarget): boolean {
  const { calendarExporter } = useAppServices();
  const [isExported, setIsExported] = useState(false);
  useEffect(() => {
    const readLink = (): void => void calendarExporter.hasEntry({ type, id }).then(setIsExported);
    readLink();
    return calendarExporter.onLinksChanged(readLink);
  }, [calendarExporter, type, id]);
  return isExported;
}

export function useCalendarExport(target: ExportTarget): CalendarExport {
  const { calendarExporter } = useAppServices();
  const permission = useCalendarPermission();
  const isExported = useIsExported(target);

  async function runWithPermission(changeCalendar: () => Promise<void>): Promise<void> {
    try {
      if (await permission.requestAccess()) await changeCalendar();
    } catch {
      showToast(FAILURE_MESSAGE, 'error');
    }
  }

  async function exportEntry(): Promise<void> {
    const { alarmTimes } = await calendarExporter.exportEntry(target);
    const result = isExported ? 'Updated in your calendar' : 'Added to your calendar';
    showToast(
      alarmTimes.length > 0 ? `${result}, with ${formatCount(alarmTimes.length, 'alert')}.` : `${result}.`,
    );
  }

  async function removeEntry(): Promise<void> {
    await calendarExporter.removeEntry(target);
    showToast('Removed from your calendar.');
  }

  return {
    isExported,
    isPermissionDenied: permission.isDenied,
    exportEntry: () => runWithPermission(exportEntry),
    removeEntry: () => runWithPermission(removeEntry),
  };
}
