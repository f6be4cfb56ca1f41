import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getText } from '../../locales';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** The whole paragraph opens the disclaimer, because its last words alone are too small a target. */
export function PrescriptionNotice(): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Disclaimer')}
      className="flex-row gap-3 px-2 pt-1"
    >
      <Icon name="info" color="textMuted" />
      <AppText variant="secondary" color="textMuted" className="flex-1">
        {getText('welcome.prescriptionNotice')}{' '}
        <AppText variant="secondary" weight="bold" color="primary">
          {getText('welcome.readDisclaimer')}
        </AppText>
      </AppText>
    </Touchable>
  );
}
