import {useState, type ReactElement} from 'react';

import {ListRow} from '@/components/ListRow';
import {OptionSheet} from '@/modals/OptionSheet';

interface OptionRowProps<Value> {
  title: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows the current choice, and opens a sheet with the others. */
export function OptionRow<Value>({
  title,
  values,
  getLabel,
  value,
  onChange,
}: OptionRowProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        value={getLabel(value)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        options={values.map(option => ({
          value: option,
          label: getLabel(option),
        }))}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
