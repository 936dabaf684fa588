import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';

import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {RowGroup} from '@/components/RowGroup';
import {getPhoneUrl} from '@/domain/aerodrome/links';

import {MissingDataMessage} from '../components/MissingDataMessage';
import {useOpenLink} from '../hooks/useOpenLink';

export function PhoneList({phones}: {phones: string[]}): ReactElement {
  const openLink = useOpenLink();

  if (phones.length === 0) {
    return <MissingDataMessage subject="phones" icon={Phone} />;
  }
  return (
    <RowGroup>
      {phones.map((phone, index) => {
        const url = getPhoneUrl(phone);
        return (
          <ListRow
            key={index}
            title={phone}
            leading={<IconTile icon={Phone} tone="brand" />}
            onPress={url === null ? undefined : () => openLink(url)}
          />
        );
      })}
    </RowGroup>
  );
}
