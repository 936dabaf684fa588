import {
  type AreaGeometry,
  type Position,
  getDistanceToBoundaryNm,
  isInGeometry,
} from '@/domain/geo';

const COVERAGE_MARGIN_NM = 100;

/** The border to about 15 NM, so that the check needs no downloaded data. */
const POLAND_OUTLINE: AreaGeometry = {
  type: 'Polygon',
  coordinates: [
    [
      [14.2, 53.93],
      [16.6, 54.57],
      [18.3, 54.84],
      [19.6, 54.46],
      [22.8, 54.4],
      [23.5, 54.15],
      [23.94, 52.75],
      [23.2, 52.25],
      [23.65, 52.05],
      [24.15, 50.85],
      [24.0, 50.42],
      [22.65, 49.53],
      [22.88, 49.0],
      [21.5, 49.42],
      [20.05, 49.18],
      [18.85, 49.52],
      [17.7, 50.2],
      [16.65, 50.1],
      [16.1, 50.65],
      [14.82, 50.87],
      [14.6, 52.55],
      [14.12, 52.84],
      [14.2, 53.93],
    ],
  ],
};

/** Whether `position` is more than `COVERAGE_MARGIN_NM` outside Poland. */
export function isFarFromPoland(position: Position): boolean {
  return (
    !isInGeometry(position, POLAND_OUTLINE) &&
    getDistanceToBoundaryNm(position, POLAND_OUTLINE) > COVERAGE_MARGIN_NM
  );
}
