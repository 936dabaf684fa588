import FileInput from 'lucide-react-native/icons/file-input';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@/components/ListRow';
import {RowGroup} from '@/components/RowGroup';
import {ScrollContent} from '@/components/ScrollContent';
import {StateMessage} from '@/components/StateMessage';

const FORMATS = [
  {product: 'SkyDemon', extension: '.flightplan'},
  {product: 'Garmin, ForeFlight', extension: '.fpl'},
  {product: 'GPX', extension: '.gpx'},
  {product: 'Little Navmap', extension: '.lnmpln'},
  {product: 'Microsoft Flight Simulator', extension: '.pln'},
  {product: 'Google Earth', extension: '.kml'},
];

export function ImportIntroduction(): ReactElement {
  const {t} = useTranslation('flightPlan');

  return (
    <ScrollContent>
      <StateMessage
        icon={FileInput}
        title={t('introTitle')}
        message={t('introMessage')}
      />
      <RowGroup title={t('formatsTitle')}>
        {FORMATS.map(({product, extension}) => (
          <ListRow
            key={extension}
            className="min-h-11"
            title={product}
            value={extension}
          />
        ))}
      </RowGroup>
    </ScrollContent>
  );
}
