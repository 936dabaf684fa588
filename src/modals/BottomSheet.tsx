import {Portal} from '@gorhom/portal';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {Keyboard} from 'react-native';

import {SheetPanel, type SheetPanelProps} from './SheetPanel';

/**
 * The content renders in a portal, one commit after its parent. Keep a text field's state in a
 * component inside the sheet, or the cursor jumps while typing.
 */
export function BottomSheet({
  isVisible,
  ...panelProps
}: SheetPanelProps & {isVisible: boolean}): ReactElement | null {
  const isOpen = useIsFocused() && isVisible;

  useEffect(() => {
    if (isOpen) {
      // KeyboardAvoidingView ignores a keyboard that was already up, which would cover the sheet.
      // This runs before the content mounts, so a field in the sheet can still take the focus.
      Keyboard.dismiss();
    }
  }, [isOpen]);

  if (!isOpen) {
    return null;
  }
  return (
    <Portal>
      <SheetPanel {...panelProps} />
    </Portal>
  );
}
