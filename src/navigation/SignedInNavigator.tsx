import type { ReactElement } from 'react';

import { AcceptDisclaimerScreen } from '../screens/AcceptDisclaimerScreen';
import { AccountScreen } from '../screens/AccountScreen';
import { CalibrationScreen } from '../screens/CalibrationScreen';
import { CheckInDayScreen } from '../screens/CheckInDayScreen';
import { DayDetailScreen } from '../screens/DayDetailScreen';
import { DisclaimerScreen } from '../screens/DisclaimerScreen';
import { PairingScreen } from '../screens/PairingScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { RestoreScreen } from '../screens/RestoreScreen';
import { SleepNightScreen } from '../screens/SleepNightScreen';
import { TherapySettingsScreen } from '../screens/TherapySettingsScreen';

import { Stack, STACK_SCREEN_OPTIONS } from './Stack';
import { TabNavigator } from './TabNavigator';
import { useSetupStep } from './useSetupStep';

export function SignedInNavigator(): ReactElement | null {
  const step = useSetupStep();
  if (step === 'loading') return null;

  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      {step === 'restore' && <Stack.Screen name="Restore" component={RestoreScreen} />}
      {step === 'disclaimer' && (
        <Stack.Screen name="AcceptDisclaimer" component={AcceptDisclaimerScreen} />
      )}
      {step === 'pairing' && <Stack.Screen name="Pairing" component={PairingScreen} />}
      {step === 'calibration' && (
        <Stack.Screen name="FirstCalibration" component={CalibrationScreen} />
      )}
      {step === 'complete' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Recalibration" component={CalibrationScreen} />
          <Stack.Screen name="TherapySettings" component={TherapySettingsScreen} />
          <Stack.Screen name="DayDetail" component={DayDetailScreen} />
          <Stack.Screen name="SleepNight" component={SleepNightScreen} />
          <Stack.Screen name="CheckInDay" component={CheckInDayScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
        </>
      )}
      <Stack.Group navigationKey={step}>
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
