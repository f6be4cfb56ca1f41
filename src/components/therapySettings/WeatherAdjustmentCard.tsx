import type { ReactElement } from 'react';

import { getText } from '../../locales';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/ListRow';

interface WeatherAdjustmentCardProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function WeatherAdjustmentCard(switchProps: WeatherAdjustmentCardProps): ReactElement {
  return (
    <Card>
      <SwitchRow icon="cloud" title={getText('therapySettings.weather.title')} {...switchProps} />
      <AppText variant="secondary" color="textMuted">
        {getText('therapySettings.weather.hint')}
      </AppText>
    </Card>
  );
}
