import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { StackParamList } from './routes';

export const Stack = createNativeStackNavigator<StackParamList>();

export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // By default, iOS 26 starts the back swipe anywhere on the screen, also on a slider or on Stop.
  fullScreenGestureEnabled: false,
};
