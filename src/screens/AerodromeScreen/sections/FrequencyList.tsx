import Radio from 'lucide-react-native/icons/radio';
import type {ReactElement} from 'react';

import {ListRow} from '@/components/ListRow';
import {RowGroup} from '@/components/RowGroup';
import {Text} from '@/components/Text';
import type {Frequency} from '@/generated';

import {MissingDataMessage} from '../components/MissingDataMessage';

export function FrequencyList({
  frequencies,
}: {
  frequencies: Frequency[];
}): ReactElement {
  if (frequencies.length === 0) {
    return <MissingDataMessage subject="frequencies" icon={Radio} />;
  }
  return (
    <RowGroup>
      {frequencies.map(({label, mhz}, index) => (
        <ListRow
          key={index}
          title={label}
          trailing={
            <Text isTabular className="font-bold text-xl">
              {mhz}
            </Text>
          }
        />
      ))}
    </RowGroup>
  );
}
