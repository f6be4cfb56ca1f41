import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { MetricGroup } from '../../domain/metrics';
import { getText } from '../../locales';
import { Button } from '../ui/Button';
import { MessageCard } from '../ui/MessageCard';

const EMPTY_STATES = {
  therapy: { icon: 'zap', tab: 'Home' },
  severity: { icon: 'edit-3', tab: 'CheckIn' },
  sleep: { icon: 'moon', tab: 'Home' },
  weather: { icon: 'cloud', tab: 'Weather' },
} as const;

export function TrendEmptyCard({ group }: { group: MetricGroup }): ReactElement {
  const navigation = useNavigation();
  const { icon, tab } = EMPTY_STATES[group];
  return (
    <MessageCard
      icon={icon}
      title={getText(`trends.empty.${group}.title`)}
      message={getText(`trends.empty.${group}.message`)}
    >
      <Button
        label={getText(`trends.empty.${group}.action`)}
        onPress={() => navigation.navigate('Tabs', { screen: tab })}
      />
    </MessageCard>
  );
}
