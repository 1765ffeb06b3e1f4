import type { ReactElement } from 'react';
import { Controller, FormProvider } from 'react-hook-form';

import { isNewGameDay } from '../../domain/signups/season-import';
import { formatCount } from '../../domain/text';
import { useSeasonImport } from '../../hooks/signups/use-season-import';
import type { ScheduleFeed, SignupSheet } from '../../services/api/types';
import {
  Button,
  Card,
  ChipSelect,
  FormTextField,
  GroupedRow,
  Note,
  PageHeading,
  SectionHeader,
  StackListScreen,
} from '../shared';
import { QuantityStepper } from '../signups/quantity-stepper';
import { GameDayRow } from './game-day-row';
import { TargetSheetFields } from './target-sheet-fields';

interface SeasonImportFormProps {
  feeds: ScheduleFeed[];
  initialFeed: ScheduleFeed;
  /** Undefined when the user chooses the sheet here. */
  sheet: SignupSheet | undefined;
}

export function SeasonImportForm({ feeds, initialFeed, sheet }: SeasonImportFormProps): ReactElement {
  const { form, feed, selectFeed, selection, submitForm } = useSeasonImport(initialFeed, sheet?.id);
  const { gameDays, selectedCount } = selection;
  const hasNewDays = gameDays.some(isNewGameDay);
  const emptySelectionLabel = hasNewDays ? 'Skip the new games' : 'No new slots to add';
  return (
    <FormProvider {...form}>
      <StackListScreen
        title="Season import"
        footer={
          <Button
            label={selectedCount > 0 ? `Add ${formatCount(selectedCount, 'slot')}` : emptySelectionLabel}
            size="large"
            isDisabled={selectedCount === 0 && !hasNewDays}
            onPress={submitForm}
          />
        }
        data={gameDays}
        keyExtractor={({ date }) => date}
        renderItem={({ item, index }) => (
          <GroupedRow index={index} rowCount={gameDays.length}>
            <GameDayRow gameDay={item} selection={selection} />
          </GroupedRow>
        )}
      >
        {sheet && <PageHeading title={sheet.title} />}
        <ChipSelect
          label="Schedule feed"
          options={feeds.map(({ id, name }) => ({ value: id, label: name }))}
          value={feed.id}
          onChange={selectFeed}
        />
        {!sheet && <TargetSheetFields circleId={feed.circleId} />}
        <Card>
          <FormTextField
            control={form.control}
            name="label"
            label="Add slot per game day"
            icon="basket-outline"
          />
          <Controller
            control={form.control}
            name="needed"
            render={({ field }) => <QuantityStepper value={field.value} onChange={field.onChange} />}
          />
        </Card>
        <SectionHeader title={formatCount(gameDays.length, 'game day')} />
        <Note icon="sync-outline" text="If a game moves or is cancelled, its slot follows." />
      </StackListScreen>
    </FormProvider>
  );
}
