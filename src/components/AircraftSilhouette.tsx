import type {JSX} from 'react';
import Svg, {Path} from 'react-native-svg';

import type {Silhouette} from '@/domain/aircraft/aircraft';

interface Drawing {
  /** Filled parts. */
  shapes: string[];
  /** Thin parts: propellers, rotor blades, skids and booms. */
  lines: string;
  rotorDisc?: string;
}

/** Top views in a 48 × 48 box, nose up, turning about the centre of the box. */
const DRAWINGS: Record<Silhouette, Drawing> = {
  'high-wing': {
    shapes: [
      'M24 5c2.1 0 3 2.4 3 6v11l-2 19.5L24 44l-1-2.5L21 22V11c0-3.6.9-6 3-6Z',
      'M3 15.2 14 14h20l11 1.2q1 .2 1 1.2v2.4q0 1-1 1.2L34 21.5H14L3 20q-1-.2-1-1.2v-2.4q0-1 1-1.2Z',
      'm24 35.5 8 1.6v3.5l-6 .9-2-2-2 2-6-.9v-3.5Z',
    ],
    lines: 'M18.5 5.5h11',
  },
  'low-wing': {
    shapes: [
      'M24 4.5c2.4 0 3.6 4.5 3.6 12 0 7-1.6 16-2.6 25L24 44l-1-2.5c-1-9-2.6-18-2.6-25 0-7.5 1.2-12 3.6-12Z',
      'm24 14 4 2 16 2.5q2 .4 2 2.3t-2 2.1L27 26h-6L4 22.9q-2-.2-2-2.1t2-2.3L20 16Z',
      'm24 35.5 8.5 3q1 .5 1 1.5v1.5h-19V40q0-1 1-1.5Z',
    ],
    lines: 'M18.5 5.5h11',
  },
  ultralight: {
    shapes: [
      'M24 6c2 0 3 3 3 7v14q0 4-3 4t-3-4V13c0-4 1-7 3-7Z',
      'm24 12 20 12q2 1.3 2 3.5V30l-22-5-22 5v-2.5q0-2.2 2-3.5Z',
    ],
    lines: 'M24 30v5M18.5 35h11',
  },
  helicopter: {
    shapes: [
      'M24 8c3.8 0 5.5 5 5.5 10.5 0 5-2 8-4 10L24.9 45h-1.8l-.6-16.5c-2-2-4-5-4-10C18.5 13 20.2 8 24 8Z',
      'M19 38h10v2.4H19Z',
    ],
    lines: 'm11.5 7.5 25 25m0-25-25 25M27 42v4.5',
    rotorDisc: 'M24 2a18 18 0 1 0 0 36 18 18 0 0 0 0-36Z',
  },
  gyro: {
    shapes: [
      'M24 6c2.8 0 4 6 4 12s-1.5 10-4 10-4-4-4-10 1.2-12 4-12Z',
      'M16 37h2v2h12v-2h2v8h-2v-2.5H18V45h-2Z',
    ],
    lines: 'M6.5 26.5l35-9M24 28v17M19 31h10',
    rotorDisc: 'M24 3.5a18.5 18.5 0 1 0 0 37 18.5 18.5 0 0 0 0-37Z',
  },
};

interface AircraftSilhouetteProps {
  silhouette: Silhouette;
  size: number;
  color: string;
  /** An outline that separates the drawing from a map. */
  haloColor?: string;
}

export function AircraftSilhouette({
  silhouette,
  size,
  color,
  haloColor,
}: AircraftSilhouetteProps): JSX.Element {
  const {shapes, lines, rotorDisc} = DRAWINGS[silhouette];
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      {rotorDisc && <Path d={rotorDisc} fill={color} fillOpacity={0.14} />}
      {haloColor &&
        [...shapes, lines].map(path => (
          <Path
            key={`halo:${path}`}
            d={path}
            fill="none"
            stroke={haloColor}
            strokeWidth={3.6}
            strokeLinejoin="round"
          />
        ))}
      {shapes.map(shape => (
        <Path key={shape} d={shape} fill={color} />
      ))}
      <Path
        d={lines}
        fill="none"
        stroke={color}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </Svg>
  );
}
