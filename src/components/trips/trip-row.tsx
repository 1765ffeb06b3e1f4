import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { Event, Kid } from '../../services/api/types';
import { CaptionPair, ListRow } from '../shared';
import { useStyles } from './trip-row.styles';

interface TripRowProps {
  event: Event;
  kids: readonly Kid[];
  timeText: string;
  peopleText: string;
  statusPill: ReactElement;
}

/** A row of a week's drives, marked with its kids' colors. It opens the event. */
export function TripRow({ event, kids, timeText, peopleText, statusPill }: TripRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={
        <View style={styles.colorBar}>
          {kids.map(({ id, color }) => (
            <View key={id} style={[styles.colorSegment, { backgroundColor: color }]} />
          ))}
        </View>
      }
      title={event.title}
      trailing={statusPill}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <CaptionPair strongText={timeText} strongColor="textSecondary" text={peopleText} />
    </ListRow>
  );
}
