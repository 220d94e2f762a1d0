import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SlideIn } from '../SlideIn/SlideIn';
import { Text } from '../Text/Text';
import { useStyles } from './styles';
import { useToastMessage } from './ToastProvider';

/** Clears the tab bar and the action bar. */
const BOTTOM_OFFSET = 88;

/** Shows the current message of the ToastProvider. */
export function Toast() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const message = useToastMessage();
  if (message === null) {
    return null;
  }
  const keyboard = Keyboard.isVisible() ? Keyboard.metrics() : undefined;
  const bottom = (keyboard?.height ?? 0) + insets.bottom + BOTTOM_OFFSET;
  return (
    <SlideIn key={message} distance={16} style={[styles.toast, { bottom }]}>
      <Text role="status" variant="label" color="onStage">
        {message}
      </Text>
    </SlideIn>
  );
}
