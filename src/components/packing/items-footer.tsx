import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ForecastAttribution } from '../forecast/forecast-attribution';
import { Button, ButtonRow } from '../shared';
import { useStyles } from './items-footer.styles';

interface ItemsFooterProps {
  hasForecast: boolean;
  onAddItem: () => void;
  onEditItems?: () => void;
}

/** Follows the last item of a list or a draft. */
export function ItemsFooter({ hasForecast, onAddItem, onEditItems }: ItemsFooterProps): ReactElement {
  return (
    <View style={useStyles().footer}>
      <ButtonRow>
        <Button label="Add an item" icon="add" variant="tonal" onPress={onAddItem} />
        {onEditItems && (
          <Button label="Edit items" icon="swap-vertical" variant="outline" onPress={onEditItems} />
        )}
      </ButtonRow>
      {hasForecast && <ForecastAttribution />}
    </View>
  );
}
