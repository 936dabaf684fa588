import {Children, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {Card} from './Card';
import {Text} from './Text';

/** A card of rows with dividers, under an optional heading. */
export function RowGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text
          role="heading"
          className="px-1 pt-1 font-semibold text-sm text-secondary">
          {title}
        </Text>
      )}
      <Card className="py-0">
        {Children.toArray(children).map((row, index) => (
          <View
            key={(row as ReactElement).key}
            className={index > 0 ? 'border-t border-border' : undefined}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}
