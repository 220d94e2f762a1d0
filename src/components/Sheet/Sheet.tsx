import { Modal } from 'react-native';
import { SheetPanel, type SheetPanelProps } from '../SheetPanel/SheetPanel';

/**
 * A bottom sheet, open for as long as it is mounted. The Modal is not animated,
 * because iOS presents no other sheet or screen during a dismissal.
 */
export function Sheet(props: SheetPanelProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={props.onClose}>
      <SheetPanel {...props} />
    </Modal>
  );
}
