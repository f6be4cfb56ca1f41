import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Text } from 'react-native';

export function RecoveryScreen({ error }: FallbackProps): ReactElement {
  return <Text>{String(error)}</Text>;
}
