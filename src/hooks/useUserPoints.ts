import {useAtom} from 'jotai';
import {useMemo} from 'react';
import {v4 as createUuid} from 'uuid';

import {userPointsAtom} from '@/atoms/userPoints';
import type {Position} from '@/domain/geo';
import {type UserPoint, createUserPoint} from '@/domain/route/userPoint';

interface UserPoints {
  userPoints: UserPoint[];
  addUserPoint: (name: string, position: Position) => UserPoint;
  renameUserPoint: (id: string, name: string) => void;
  deleteUserPoint: (id: string) => void;
}

/** A route keeps its own copy of a point that is renamed or deleted here. */
export function useUserPoints(): UserPoints {
  const [userPoints, setUserPoints] = useAtom(userPointsAtom);
  return useMemo(
    () => ({
      userPoints,
      addUserPoint: (name, position) => {
        const userPoint = createUserPoint(createUuid(), name, position);
        setUserPoints(points => [...points, userPoint]);
        return userPoint;
      },
      renameUserPoint: (id, name) =>
        setUserPoints(points =>
          points.map(point =>
            point.id === id ? createUserPoint(id, name, point) : point,
          ),
        ),
      deleteUserPoint: id =>
        setUserPoints(points => points.filter(point => point.id !== id)),
    }),
    [userPoints, setUserPoints],
  );
}
