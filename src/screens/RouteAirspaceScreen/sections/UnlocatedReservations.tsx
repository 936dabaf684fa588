import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useZoneText} from '@/components/airspace/useZoneText';
import {Card} from '@/components/Card';
import {ListRow} from '@/components/ListRow';
import {Text} from '@/components/Text';
import {
  ALL_LEVELS,
  getReservationLimits,
  type Reservation,
} from '@/domain/airspace';
import {useFormatters} from '@/hooks/useFormatters';

/** Reservations that the use plan publishes without geometry. */
export function UnlocatedReservations({
  reservations,
}: {
  reservations: Reservation[];
}): ReactElement | null {
  const {t} = useTranslation('airspace');
  const {formatLimits} = useFormatters();
  const {formatPeriod} = useZoneText();

  if (reservations.length === 0) {
    return null;
  }
  return (
    <Card className="pb-1">
      <Text role="heading" className="font-bold text-lg">
        {t('route.unlocated', {count: reservations.length})}
      </Text>
      <Text className="pb-3 text-sm text-secondary">
        {t('route.unlocatedMessage')}
      </Text>
      {reservations.map((reservation, index) => (
        <ListRow
          key={index}
          className="border-t border-border py-2"
          title={reservation.designator}
          subtitle={formatPeriod(reservation)}
          value={formatLimits(getReservationLimits(reservation, ALL_LEVELS))}
        />
      ))}
    </Card>
  );
}
