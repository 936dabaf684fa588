import type {Position} from '@/domain/geo';

function formatAngle(angleDeg: number, degreeDigitCount: number): string {
  // Rounding the total first carries 59.6 seconds into the next minute.
  const totalSeconds = Math.round(Math.abs(angleDeg) * 3600);
  const degrees = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = totalSeconds % 60;
  return (
    String(degrees).padStart(degreeDigitCount, '0') +
    String(minutes).padStart(2, '0') +
    String(seconds).padStart(2, '0')
  );
}

/** Returns the AIP form, such as "521000N 0205800E". */
export function formatCoordinates({lat, lon}: Position): string {
  const latitude = formatAngle(lat, 2) + (lat < 0 ? 'S' : 'N');
  const longitude = formatAngle(lon, 3) + (lon < 0 ? 'W' : 'E');
  return `${latitude} ${longitude}`;
}
