import {Portal} from '@gorhom/portal';
import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {SheetPanel, type SheetPanelProps} from './SheetPanel';

/**
 * The content renders in a portal, one commit after its parent. Keep a text field's state in a
 * component inside the sheet, or the cursor jumps while typing.
 */
export function BottomSheet({
  isVisible,
  ...panelProps
}: SheetPanelProps & {isVisible: boolean}): ReactElement | null {
  const isScreenFocused = useIsFocused();

  if (!isVisible || !isScreenFocused) {
    return null;
  }
  return (
    <Portal>
      <SheetPanel {...panelProps} />
    </Portal>
  );
}
