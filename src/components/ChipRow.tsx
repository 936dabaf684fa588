import type {ReactElement, ReactNode} from 'react';
import {ScrollView} from 'react-native';

/** One scrolling line of chips, with the screen's margins. */
export function ChipRow({children}: {children: ReactNode}): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4">
      {children}
    </ScrollView>
  );
}
