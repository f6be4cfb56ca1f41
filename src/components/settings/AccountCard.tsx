import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useAccountEmail } from '../../hooks/useAccountState';
import { getText } from '../../locales';
import { DeleteAccountSheet } from '../account/DeleteAccountSheet';
import { SignOutSheet } from '../account/SignOutSheet';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function AccountCard(): ReactElement {
  const navigation = useNavigation();
  const email = useAccountEmail();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion' | null>(null);

  return (
    <Card label={getText('account.title')}>
      <View accessible className="rounded-input bg-surfaceInset px-4 py-3">
        <AppText variant="secondary" color="textMuted">
          {getText('settings.signedInAs')}
        </AppText>
        <AppText weight="bold">{email}</AppText>
      </View>
      <ListRow
        icon="info"
        title={getText('account.disclaimer.title')}
        onPress={() => navigation.navigate('Disclaimer')}
      />
      <ListRow
        icon="log-out"
        title={getText('account.signOut.action')}
        onPress={() => setOpenSheet('signOut')}
      />
      <ListRow
        icon="trash-2"
        tone="danger"
        title={getText('account.deletion.action')}
        onPress={() => setOpenSheet('deletion')}
      />
      {openSheet === 'signOut' && <SignOutSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'deletion' && <DeleteAccountSheet onClose={() => setOpenSheet(null)} />}
    </Card>
  );
}
