import type {ReactElement, ReactNode} from 'react';
import {ScrollView} from 'react-native';

/** A screen's scrolling body, with its margins and the gap between cards. */
export function ScrollContent({children}: {children: ReactNode}): ReactElement {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow gap-3 p-4"
      keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}
