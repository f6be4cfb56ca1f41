import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { useAppServices } from '../../contexts/ServicesContext';
import { getText } from '../../locales';
import { runInBackground } from '../../services/backgroundTask';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const ATTRIBUTION_URL = 'https://open-meteo.com/';

/** The data's licence requires this link beside the data. */
export function WeatherAttribution(): ReactElement {
  const services = useAppServices();
  return (
    <Touchable
      role="link"
      onPress={() =>
        runInBackground(services, 'weather.openAttribution', Linking.openURL(ATTRIBUTION_URL))
      }
      className="flex-row items-center justify-center gap-1.5"
    >
      <AppText variant="caption" color="primary" className="shrink text-center">
        {getText('weather.attribution')}
      </AppText>
      <Icon name="external-link" size={14} color="primary" />
    </Touchable>
  );
}
