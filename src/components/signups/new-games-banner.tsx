import type { ReactElement } from 'react';

import { formatShortDate } from '../../domain/dates';
import { getEventDate } from '../../domain/events/events';
import { formatCount, joinDetails } from '../../domain/text';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { Event, SignupSheet } from '../../services/api/types';
import { Banner } from '../shared';

/** Opens Season Import for the `games` that a feed added after the sheet's last import. */
export function NewGamesBanner({
  sheet,
  games,
}: {
  sheet: SignupSheet;
  games: Event[];
}): ReactElement | null {
  const navigation = useAppNavigation();
  const [firstGame] = games;
  if (!firstGame?.feedId) return null;
  const params = { circleId: sheet.circleId, sheetId: sheet.id, feedId: firstGame.feedId };
  return (
    <Banner
      tone="warning"
      icon="basket-outline"
      message={`${formatCount(games.length, 'new game day has', 'new game days have')} no slot`}
      detail={joinDetails(sheet.title, `Next: ${formatShortDate(getEventDate(firstGame))}`)}
      onPress={() => navigation.navigate('SeasonImport', params)}
    />
  );
}
