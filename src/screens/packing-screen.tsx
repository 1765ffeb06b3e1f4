import { useState, type ReactElement } from 'react';

import { ListSummaryRow } from '../components/packing/list-summary-row';
import { NextEventCard } from '../components/packing/next-event-card';
import { TemplateSummaryRow } from '../components/packing/template-summary-row';
import {
  Button,
  EmptyState,
  GroupedRow,
  IconButton,
  RejectionList,
  SegmentedControl,
  TabListScreen,
} from '../components/shared';
import { listPackingLists } from '../domain/packing/packing-lists';
import { useRowSelector } from '../hooks/data/use-row-selector';
import { useNow } from '../hooks/device/use-now';
import { useAppNavigation } from '../navigation/use-app-navigation';
import { MUTATION_NAMES } from '../sync/mutations/mutation-groups';

const SECTION_OPTIONS = [
  { value: 'lists', label: 'My lists' },
  { value: 'templates', label: 'Templates' },
] as const;

const EMPTY_STATES = {
  lists: {
    icon: 'bag-check-outline',
    title: 'Nothing left behind',
    message: 'Pick an event and get a list that knows the sport and the weather.',
  },
  templates: {
    icon: 'bookmark-outline',
    title: 'No templates yet',
    message: 'Tap the bookmark on any list to reuse it for the next game.',
  },
} as const;

export function PackingScreen(): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const [section, setSection] = useState<keyof typeof EMPTY_STATES>('lists');
  const showsTemplates = section === 'templates';
  const lists = useRowSelector((rows) =>
    listPackingLists(rows, now).filter(({ isTemplate }) => isTemplate === showsTemplates),
  );
  const startList = (): void => navigation.navigate('PackingEventPicker', {});
  return (
    <TabListScreen
      overline="Just for you"
      title="Packing lists"
      actions={<IconButton icon="add" label="New packing list" onPress={startList} />}
      data={lists}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <GroupedRow index={index} rowCount={lists.length}>
          {item.isTemplate ? <TemplateSummaryRow template={item} /> : <ListSummaryRow list={item} />}
        </GroupedRow>
      )}
      emptyState={
        <EmptyState {...EMPTY_STATES[section]}>
          <Button label="New list" size="large" onPress={startList} />
        </EmptyState>
      }
    >
      <RejectionList mutationNames={MUTATION_NAMES.packing} />
      <SegmentedControl label="Show" options={SECTION_OPTIONS} value={section} onChange={setSection} />
      {!showsTemplates && <NextEventCard />}
    </TabListScreen>
  );
}
