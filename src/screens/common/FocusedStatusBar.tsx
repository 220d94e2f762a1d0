import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import type { ColorScheme } from '../../styles';

/** Keeps the status bar legible on `background` while the screen is focused. */
export function FocusedStatusBar({ background }: { background: ColorScheme }) {
  const barStyle = background === 'dark' ? 'light-content' : 'dark-content';
  return useIsFocused() ? <StatusBar barStyle={barStyle} /> : null;
}
