import { useIsFocused } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Toast } from '../components/Toast/Toast';
import type { RootStackParamList } from '../types/navigation';

export const Stack = createNativeStackNavigator<RootStackParamList>();

export const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  orientation: 'portrait_up',
  title: 'Exergo',
};

function FocusedToast() {
  return useIsFocused() ? <Toast /> : null;
}

/** Each screen draws the toast, since a native modal covers the root view. */
export function renderScreenLayout({ children }: { children: ReactElement }) {
  return (
    <>
      {children}
      <FocusedToast />
    </>
  );
}
