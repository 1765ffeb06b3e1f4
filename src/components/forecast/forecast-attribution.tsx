import type { ReactElement } from 'react';

import { useDevice } from '../../hooks/device/use-device';
import { Pressable, showToast, Text } from '../shared';
import { useStyles } from './forecast-attribution.styles';

const SOURCE_URL = 'https://open-meteo.com/';
/** Keeps the source's name on one line. */
const MAX_FONT_SCALE = 1.4;

/** The source's license, CC BY 4.0, requires this link on each screen that shows a forecast. */
export function ForecastAttribution(): ReactElement {
  const styles = useStyles();
  const { linkOpener } = useDevice();

  function openSource(): void {
    linkOpener.openUrl(SOURCE_URL).catch(() => showToast('No browser could open that link.', 'error'));
  }

  return (
    <Pressable role="link" onPress={openSource} style={styles.link}>
      <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        Weather data by{' '}
        <Text variant="caption" color="primary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Open-Meteo.com
        </Text>
      </Text>
    </Pressable>
  );
}
