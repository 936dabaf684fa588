import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAerodromes} from '@/api/useAerodromes';
import {useNavPoints} from '@/api/useNavPoints';
import {Card} from '@/components/Card';
import {DataFooter} from '@/components/DataFooter';
import {Notice} from '@/components/Notice';
import {RowGroup} from '@/components/RowGroup';
import {Text} from '@/components/Text';
import type {FileRoute} from '@/domain/flightPlan/flightPlan';
import type {PreviewPoint} from '@/domain/flightPlan/previewImport';
import {getDistanceNm} from '@/domain/geo';
import {getNewRouteDefaults} from '@/domain/route/performance';
import {getRouteTitle} from '@/domain/route/route';
import {useActiveRoute} from '@/hooks/useActiveRoute';
import {useFormatters} from '@/hooks/useFormatters';

import {PreviewPointRow} from '../components/PreviewPointRow';

interface RoutePreviewProps {
  fileName: string;
  route: FileRoute;
  points: PreviewPoint[];
}

export function RoutePreview({
  fileName,
  route,
  points,
}: RoutePreviewProps): ReactElement {
  const {t} = useTranslation('flightPlan');
  const {formatAltitude, formatDistance} = useFormatters();
  const {route: currentRoute, aircraft} = useActiveRoute();
  const canMatch = [useAerodromes(), useNavPoints()].every(
    resource => resource.asOfMs !== null,
  );

  const defaultAltitudeFt = getNewRouteDefaults(aircraft).altitudeFt;
  const routePoints = points.map(({point}) => point);
  const distanceNm = routePoints
    .slice(1)
    .reduce(
      (totalNm, point, index) =>
        totalNm + getDistanceNm(routePoints[index], point),
      0,
    );
  const hasAltitudes = route.legAltitudesFt.some(
    altitudeFt => altitudeFt !== null,
  );

  return (
    <>
      <Card className="gap-0.5">
        <Text role="heading" className="font-bold text-xl">
          {getRouteTitle({points: routePoints})}
        </Text>
        <Text className="font-medium">{`${t('pointCount', {count: points.length})} · ${formatDistance(distanceNm, 0)}`}</Text>
        <Text className="text-sm text-secondary">{route.name ?? fileName}</Text>
      </Card>
      {!canMatch && <Notice message={t('matchingUnavailable')} />}
      {!hasAltitudes && (
        <Notice
          message={t('noAltitudes', {
            altitude: formatAltitude(defaultAltitudeFt),
          })}
        />
      )}
      {route.hasAlternate && (
        <Notice tone="neutral" message={t('alternateSkipped')} />
      )}
      {currentRoute.points.length > 0 && (
        <Notice
          tone="neutral"
          message={t('replacesRoute', {title: getRouteTitle(currentRoute)})}
        />
      )}
      <RowGroup>
        {points.map((point, index) => (
          <PreviewPointRow
            key={index}
            previewPoint={point}
            isLast={index === points.length - 1}
            defaultAltitudeFt={defaultAltitudeFt}
            isAltitudeExpected={hasAltitudes}
          />
        ))}
      </RowGroup>
      <DataFooter />
    </>
  );
}
