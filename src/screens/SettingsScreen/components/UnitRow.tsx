import type {ReactElement} from 'react';

import {ListRow} from '@/components/ListRow';
import {SegmentedControl} from '@/components/SegmentedControl';

interface UnitRowProps<Unit extends string> {
  title: string;
  units: readonly Unit[];
  value: Unit;
  onChange: (unit: Unit) => void;
}

export function UnitRow<Unit extends string>({
  title,
  units,
  value,
  onChange,
}: UnitRowProps<Unit>): ReactElement {
  const options = units.map(unit => ({value: unit, label: unit}));
  return (
    <ListRow
      className="py-2"
      title={title}
      trailing={
        <SegmentedControl
          className="min-w-36"
          label={title}
          options={options}
          value={value}
          onChange={onChange}
        />
      }
    />
  );
}
