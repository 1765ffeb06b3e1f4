import { startOfDay } from 'date-fns';
import { useState } from 'react';

import { showToast } from '../../components/shared';
import { listEventKidIds } from '../../domain/events/events';
import { isEqualJson } from '../../domain/json';
import { listDefaultDrivers } from '../../domain/rotations/rotation-drivers';
import { formatCount } from '../../domain/text';
import type { RootStackParamList } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { createRotation, previewRotation, rebalanceRotation } from '../../services/api/rotations';
import type { Event, Rotation, RotationDriver, RotationPlan } from '../../services/api/types';
import { useApiQuery, type ApiQuery } from '../data/use-api-query';
import { useAppServices } from '../data/use-app-services';
import { useCurrentUser } from '../data/use-current-user';
import { useOnlineAction } from '../data/use-online-action';
import { useConfirm } from '../device/use-confirm';
import { useNow } from '../device/use-now';
import { useUnsavedChangesGuard } from '../use-unsaved-changes-guard';

const STOP_DIALOG = {
  title: 'Stop this rotation?',
  message: 'Everyone keeps the drives they have. New events will need a driver.',
  confirmLabel: 'Stop rotation',
};

interface RotationPlanner {
  drivers: RotationDriver[];
  setDrivers: (drivers: RotationDriver[]) => void;
  /** The first day that a rebalance can change. */
  fromDate: Date;
  setFromDate: (date: Date) => void;
  preview: ApiQuery<RotationPlan>;
  isApplying: boolean;
  applyError: string | undefined;
  applyPlan: () => Promise<void>;
  stopRotation: (rotationId: string) => void;
}

function formatAppliedPlan({ assignments, openDriveSlotIds }: RotationPlan): string {
  const openNote = openDriveSlotIds.length > 0 ? `, ${openDriveSlotIds.length} still open` : '';
  return `${formatCount(assignments.length, 'drive')} planned${openNote}.`;
}

/** Creates a rotation of `events`, or rebalances `rotation` if there is one. */
export function useRotationPlanner(
  { circleId, source, from }: RootStackParamList['Rotation'],
  events: Event[],
  rotation: Rotation | undefined,
): RotationPlanner {
  const navigation = useAppNavigation();
  const { adapters, mutate, getRows } = useAppServices();
  const confirm = useConfirm();
  const userId = useCurrentUser().id;
  const now = useNow();
  const creation = useOnlineAction(createRotation);
  const rebalance = useOnlineAction(rebalanceRotation);
  const [newRotationId] = useState(() => adapters.idGenerator.generateId());
  const [initialDrivers] = useState(
    () => rotation?.drivers ?? listDefaultDrivers(getRows(), listEventKidIds(events), userId),
  );
  const [drivers, setDrivers] = useState(initialDrivers);
  const [fromDate, setFromDate] = useState(from && new Date(from) > now ? new Date(from) : now);
  const { allowLeaving } = useUnsavedChangesGuard(!isEqualJson(drivers, initialDrivers));

  const rangeStart = startOfDay(fromDate);
  const range = rotation && rangeStart > now ? { from: rangeStart.toISOString() } : {};
  const preview = useApiQuery(
    previewRotation,
    drivers.length > 0 ? { circleId, input: { ...source, drivers, ...range } } : undefined,
  );

  function closePlanner(): void {
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function applyPlan(): Promise<void> {
    const outcome = rotation
      ? await rebalance.run({ rotationId: rotation.id, input: { drivers, ...range } })
      : await creation.run({ circleId, input: { id: newRotationId, ...source, drivers } });
    if (!outcome.ok) return;
    adapters.haptics.playFeedback('success');
    showToast(formatAppliedPlan(outcome.result));
    closePlanner();
  }

  function stopRotation(rotationId: string): void {
    void confirm(STOP_DIALOG, () => {
      closePlanner();
      mutate('deleteRotation', { rotationId });
    });
  }

  return {
    drivers,
    setDrivers,
    fromDate,
    setFromDate,
    preview,
    isApplying: creation.isRunning || rebalance.isRunning,
    applyError: (rebalance.error ?? creation.error)?.message,
    applyPlan,
    stopRotation,
  };
}
