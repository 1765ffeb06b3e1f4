import type { ReactElement } from 'react';

import { ForecastCard } from '../components/forecast/forecast-card';
import { DraftItemRow } from '../components/packing/item-rows';
import { ItemsFooter } from '../components/packing/items-footer';
import { PackingEventRow } from '../components/packing/packing-event-row';
import { TextPrompt } from '../components/packing/text-prompt';
import { WizardFields } from '../components/packing/wizard-fields';
import { Button, Divider, GroupedRow, SectionHeader, StackListScreen } from '../components/shared';
import { formatCount } from '../domain/text';
import { usePackingWizard } from '../hooks/packing/use-packing-wizard';
import type { ScreenProps } from '../navigation/routes';

export function PackingWizardScreen({ route }: ScreenProps<'PackingWizard'>): ReactElement {
  const wizard = usePackingWizard(route.params);
  const { event, items, prompt, forecastState } = wizard;
  return (
    <StackListScreen
      title="New packing list"
      footer={
        prompt ? (
          <TextPrompt {...prompt} />
        ) : (
          <Button label="Save list" size="large" onPress={wizard.submitForm} />
        )
      }
      data={items}
      keyExtractor={({ key }) => key}
      renderItem={({ item, index }) => (
        <GroupedRow index={index} rowCount={items.length} isCompact>
          <DraftItemRow item={item} onRename={wizard.startRenaming} onRemove={wizard.removeItem} />
        </GroupedRow>
      )}
      ListFooterComponent={
        <ItemsFooter hasForecast={forecastState.status === 'ready'} onAddItem={wizard.startAdding} />
      }
    >
      <ForecastCard state={forecastState}>
        {event && (
          <>
            <PackingEventRow event={event} note={event.locationText} />
            <Divider />
          </>
        )}
      </ForecastCard>
      <WizardFields control={wizard.control} template={wizard.template} />
      <SectionHeader title={`${formatCount(items.length, 'item')} to pack`} />
    </StackListScreen>
  );
}
