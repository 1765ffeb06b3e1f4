import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { showToast } from '../../components/shared/toast';
import { getDefaultKidIds, listCircleKids } from '../../domain/circles/people';
import { buildFileUpdateDialog, newFeedSchema, type NewFeedValues } from '../../domain/feeds/feed-form';
import { listCircleFeeds, listFeedsOfFile } from '../../domain/feeds/feeds';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { createFeed, uploadFeed } from '../../services/api/feeds';
import type { ScheduleFeed } from '../../services/api/types';
import { getUnusedColor } from '../../theme';
import { useCurrentUser } from '../data/use-current-user';
import { useOnlineAction } from '../data/use-online-action';
import { useRows } from '../data/use-rows';
import { useConfirm } from '../device/use-confirm';
import { useDevice } from '../device/use-device';
import { useUnsavedChangesGuard } from '../use-unsaved-changes-guard';
import { useCalendarFilePicker } from './use-calendar-file-picker';

export interface NewFeedForm {
  form: UseFormReturn<NewFeedValues>;
  source: NewFeedValues['source'];
  /** The feeds that came from a file with the picked file's name. */
  matchingFeeds: ScheduleFeed[];
  newFeedId: string;
  pickFile: () => void;
  /** Directs the upload to one of `matchingFeeds`, or to `newFeedId`. */
  selectUploadTarget: (feedId: string) => void;
  submitForm: () => void;
}

export function useNewFeedForm(circleId: string): NewFeedForm {
  const navigation = useAppNavigation();
  const rows = useRows();
  const user = useCurrentUser();
  const { idGenerator } = useDevice();
  const confirm = useConfirm();
  const pickCalendarFile = useCalendarFilePicker();
  const linkAction = useOnlineAction(createFeed);
  const uploadAction = useOnlineAction(uploadFeed);
  const [newFeed] = useState(() => ({
    id: idGenerator.generateId(),
    kidIds: getDefaultKidIds(rows, circleId, user.id),
    color: getUnusedColor([...listCircleKids(rows, circleId), ...listCircleFeeds(rows, circleId)]),
  }));
  const form = useForm<NewFeedValues>({
    resolver: zodResolver(newFeedSchema),
    defaultValues: { ...newFeed, source: 'link', url: '', file: null },
  });
  const [source, url, file] = useWatch({ control: form.control, name: ['source', 'url', 'file'] });
  const { allowLeaving } = useUnsavedChangesGuard(url !== '' || file !== null);

  function selectUploadTarget(feedId: string): void {
    if (feedId === form.getValues('id')) return;
    const { kidIds, color } = rows.getRow('scheduleFeeds', feedId) ?? newFeed;
    form.setValue('id', feedId);
    form.setValue('kidIds', kidIds);
    form.setValue('color', color);
  }

  async function pickFile(): Promise<void> {
    const pickedFile = await pickCalendarFile();
    if (!pickedFile) return;
    form.setValue('file', pickedFile, { shouldValidate: true });
    // Two schools can both send a calendar.ics, so another kid's feed is not the default.
    const kidIds = form.getValues('kidIds');
    const matchingFeed = listFeedsOfFile(rows, circleId, pickedFile.name, user.id).find((feed) =>
      kidIds.every((kidId) => feed.kidIds.includes(kidId)),
    );
    selectUploadTarget((matchingFeed ?? newFeed).id);
  }

  async function addFeed({ id, kidIds, color, ...values }: NewFeedValues): Promise<void> {
    const fileValue = source === 'file' ? values.file?.formDataValue : undefined;
    const outcome = fileValue
      ? await uploadAction.run({ circleId, input: { id, kidIds, color, file: fileValue } })
      : await linkAction.run({ circleId, input: { id: newFeed.id, kidIds, color, url: values.url } });
    if (!outcome.ok) {
      form.setError(fileValue ? 'file' : 'url', { message: outcome.error.message }, { shouldFocus: true });
      return;
    }
    showToast(outcome.result.feedId === newFeed.id ? 'Schedule added' : 'Schedule updated');
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  /** Another team's file can have the same name, and would cancel this one's events. */
  function confirmAndAddFeed(values: NewFeedValues): Promise<void> {
    const updatedFeed = rows.getRow('scheduleFeeds', values.id);
    if (source !== 'file' || !file || !updatedFeed) return addFeed(values);
    return confirm(buildFileUpdateDialog(updatedFeed.name, file.name), () => addFeed(values));
  }

  return {
    form,
    source,
    matchingFeeds: file ? listFeedsOfFile(rows, circleId, file.name, user.id) : [],
    newFeedId: newFeed.id,
    pickFile,
    selectUploadTarget,
    submitForm: form.handleSubmit(confirmAndAddFeed),
  };
}
