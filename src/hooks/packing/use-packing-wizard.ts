import { zodResolver } from '@hookform/resolvers/zod';
import { useReducer, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import type { TextPromptProps } from '../../components/packing/text-prompt';
import { showToast } from '../../components/shared';
import type { ForecastState } from '../../domain/packing/forecast';
import {
  listDraftItems,
  NO_EDITS,
  reduceDraftEdits,
  type DraftItem,
} from '../../domain/packing/packing-draft';
import {
  buildPackingFormValues,
  createItemTextSchema,
  MAX_ITEM_COUNT,
  packingFormSchema,
  type PackingFormValues,
} from '../../domain/packing/packing-form';
import { listPackingItems } from '../../domain/packing/packing-lists';
import { listSuggestedItems } from '../../domain/packing/packing-rules';
import type { RootStackParamList } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { Event, PackingList } from '../../services/api/types';
import { useDevice } from '../device/use-device';
import { useForecast } from './use-forecast';
import { useLocale } from '../device/use-locale';
import { useMutate } from '../data/use-mutate';
import { useOnce } from '../use-once';
import { useRows } from '../data/use-rows';
import { useUnsavedChangesGuard } from '../use-unsaved-changes-guard';

interface PackingWizard {
  event: Event | undefined;
  template: PackingList | undefined;
  control: Control<PackingFormValues>;
  forecastState: ForecastState;
  items: DraftItem[];
  /** Defined while the user adds or renames an item. */
  prompt: TextPromptProps | undefined;
  startAdding: () => void;
  startRenaming: (item: DraftItem) => void;
  removeItem: (item: DraftItem) => void;
  submitForm: () => void;
}

export function usePackingWizard({
  eventId,
  templateId,
}: RootStackParamList['PackingWizard']): PackingWizard {
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const rows = useRows();
  const locale = useLocale();
  const { idGenerator } = useDevice();
  const event = rows.getRow('events', eventId);
  const template = rows.getRow('packingLists', templateId);
  const forecastState = useForecast(event);
  const { forecast } = forecastState;

  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(packingFormSchema),
    defaultValues: buildPackingFormValues(event, template),
  });
  const [sport, setting] = useWatch({ control, name: ['sport', 'setting'] });
  const [edits, dispatchEdit] = useReducer(reduceDraftEdits, NO_EDITS);
  const [promptTarget, setPromptTarget] = useState<DraftItem | 'newItem'>();
  const isEdited = formState.isDirty || edits !== NO_EDITS;
  const { allowLeaving } = useUnsavedChangesGuard(isEdited);

  const templateTexts = template && listPackingItems(rows, template.id).map(({ text }) => text);
  const items = listDraftItems(
    listSuggestedItems({ sport, setting, event, forecast, templateTexts }, locale),
    edits,
  );

  function buildPrompt(target: DraftItem | 'newItem'): TextPromptProps {
    const item = target === 'newItem' ? undefined : target;
    return {
      purpose: item ? 'renameItem' : 'addItem',
      initialText: item?.text,
      schema: createItemTextSchema(items.filter(({ key }) => key !== item?.key)),
      isScreenGuarded: isEdited,
      onSubmit: (text) =>
        dispatchEdit({ type: item ? 'rename' : 'add', key: item?.key ?? idGenerator.generateId(), text }),
      onClose: () => setPromptTarget(undefined),
    };
  }

  const saveList = useOnce((title: string) => {
    const id = idGenerator.generateId();
    const itemInputs = items.map(({ text, reason }) => ({ id: idGenerator.generateId(), text, reason }));
    mutate('createPackingList', {
      input: {
        id,
        title,
        items: itemInputs,
        ...(event && { eventId: event.id }),
        ...(forecast && { forecast }),
      },
    });
    allowLeaving();
    navigation.replace('PackingList', { listId: id });
  });

  function submitValues({ title }: PackingFormValues): void {
    const excessCount = items.length - MAX_ITEM_COUNT;
    if (excessCount > 0)
      showToast(`A list holds up to ${MAX_ITEM_COUNT} items. Remove ${excessCount}.`, 'error');
    else saveList(title);
  }

  return {
    event,
    template,
    control,
    forecastState,
    items,
    prompt: promptTarget && buildPrompt(promptTarget),
    startAdding: () => setPromptTarget('newItem'),
    startRenaming: setPromptTarget,
    removeItem: (item) => dispatchEdit({ type: 'remove', item }),
    submitForm: handleSubmit(submitValues),
  };
}
