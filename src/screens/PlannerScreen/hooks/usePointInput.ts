import {useMemo, useState} from 'react';

import type {RoutePoint} from '@/domain/route/route';
import {
  type PointSuggestions,
  suggestPoints,
} from '@/domain/search/suggestPoints';
import {useActiveRoute} from '@/hooks/useActiveRoute';
import {useRouteEditor} from '@/hooks/useRouteEditor';
import {useSearchIndex} from '@/hooks/useSearchIndex';

export interface PointInput {
  text: string;
  setText: (text: string) => void;
  suggestions: PointSuggestions;
  /** Refused points leave the text in the field. */
  addPoints: (points: RoutePoint[]) => void;
  addFirstSuggestion: () => void;
}

export function usePointInput(): PointInput {
  const index = useSearchIndex();
  const {route} = useActiveRoute();
  const {applyEdit} = useRouteEditor();
  const [text, setText] = useState('');
  const lastPoint = route.points[route.points.length - 1] ?? null;
  const suggestions = useMemo(
    () => suggestPoints(index, text, lastPoint),
    [index, text, lastPoint],
  );

  function addPoints(points: RoutePoint[]): void {
    if (applyEdit({type: 'appendPoints', points})) {
      setText('');
    }
  }

  function addFirstSuggestion(): void {
    if (suggestions.kind === 'points') {
      addPoints(suggestions.points);
    } else if (suggestions.kind === 'hits') {
      addPoints([suggestions.hits[0].item.point]);
    }
  }

  return {text, setText, suggestions, addPoints, addFirstSuggestion};
}
