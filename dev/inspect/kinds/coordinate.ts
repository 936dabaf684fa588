import {parseCoordinates} from '@/domain/coordinates/parseCoordinates';
import type {Position} from '@/domain/geo';
import plannerTexts from '@/i18n/en/planner';

export default function inspectCoordinate(text: string): Position {
  const result = parseCoordinates(text);
  if (!result.ok) {
    throw new Error(plannerTexts.coordinateError[result.error]);
  }
  return result.position;
}
