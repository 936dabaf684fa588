import {useAtomValue} from 'jotai';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {modalSheetCountAtom} from '@/atoms/modalSheets';

/** Hides `children` from TalkBack while a modal sheet is open: `accessibilityViewIsModal` works only on iOS. */
export function SheetUnderlay({children}: {children: ReactNode}): ReactElement {
  const isCovered = useAtomValue(modalSheetCountAtom) > 0;

  return (
    <View
      // Otherwise each change would flatten or restore this view, and reattach every screen.
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      className="flex-1">
      {children}
    </View>
  );
}
