import {parseCoordinates} from '@/domain/coordinates/parseCoordinates';
import {type Position, getDistanceNm} from '@/domain/geo';
import {MAX_POINT_COUNT} from '@/domain/route/limits';
import type {RoutePoint} from '@/domain/route/route';
import {createCoordinatePoint} from '@/domain/route/routePoint';

import {type SearchIndex, getCandidates} from './searchIndex';
import {isPointItem} from './searchItem';
import {createKey} from './searchKeys';

/** The longest point is "52 10 00 N 20 58 00 E". */
const MAX_TOKENS_PER_POINT = 8;

export type RouteTextError =
  {code: 'unknownPoint'; token: string} | {code: 'tooManyPoints'};

export type RouteTextResult =
  {ok: true; points: RoutePoint[]} | {ok: false; error: RouteTextError};

interface TokenMatch {
  tokenCount: number;
  candidates: RoutePoint[];
}

/** A hyphen or a comma next to a digit can be part of coordinates. */
export function splitRouteTokens(text: string): string[] {
  return text
    .replace(/([a-z])[-,]/gi, '$1 ')
    .split(/[\s;>→–—]+/)
    .filter(token => !/^([-,.]*|DCT)$/i.test(token));
}

function findExactPoints(index: SearchIndex, text: string): RoutePoint[] {
  const coordinates = parseCoordinates(text);
  if (coordinates.ok) {
    return [createCoordinatePoint(coordinates.position)];
  }
  const key = createKey(text);
  return getCandidates(index, key)
    .filter(isPointItem)
    .filter(item => key !== '' && item.exactKeys.includes(key))
    .map(item => item.point);
}

/** Matches the longest run of leading `tokens` that names a point. */
function matchLeadingTokens(
  index: SearchIndex,
  tokens: string[],
): TokenMatch | null {
  for (let tokenCount = tokens.length; tokenCount > 0; tokenCount--) {
    const text = tokens.slice(0, tokenCount).join(' ');
    const candidates = findExactPoints(index, text);
    if (candidates.length > 0) {
      return {tokenCount, candidates};
    }
  }
  return null;
}

function selectNearest(candidates: RoutePoint[], origin: Position): RoutePoint {
  return candidates.reduce((nearest, candidate) =>
    getDistanceNm(origin, candidate) < getDistanceNm(origin, nearest)
      ? candidate
      : nearest,
  );
}

/** A repeated name, such as NOVEMBER, means the one nearest the previous point. */
function selectPoints(
  matches: TokenMatch[],
  origin: Position | null,
): RoutePoint[] {
  const uniqueMatch = matches.find(({candidates}) => candidates.length === 1);
  let previous = origin ?? uniqueMatch?.candidates[0];
  return matches.map(({candidates}) => {
    const point = selectNearest(candidates, previous ?? candidates[0]);
    previous = point;
    return point;
  });
}

/** Resolves text such as "EPBC EPPT EPKP" whole, or names the unknown token. */
export function parseRouteText(
  index: SearchIndex,
  text: string,
  origin: Position | null,
): RouteTextResult {
  const tokens = splitRouteTokens(text);
  const matches: TokenMatch[] = [];
  let tokenIndex = 0;
  while (tokenIndex < tokens.length) {
    if (matches.length === MAX_POINT_COUNT) {
      return {ok: false, error: {code: 'tooManyPoints'}};
    }
    const tokenMatch = matchLeadingTokens(
      index,
      tokens.slice(tokenIndex, tokenIndex + MAX_TOKENS_PER_POINT),
    );
    if (!tokenMatch) {
      return {
        ok: false,
        error: {code: 'unknownPoint', token: tokens[tokenIndex]},
      };
    }
    matches.push(tokenMatch);
    tokenIndex += tokenMatch.tokenCount;
  }
  return {ok: true, points: selectPoints(matches, origin)};
}
