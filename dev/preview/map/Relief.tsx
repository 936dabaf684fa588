import L from 'leaflet';
import {useEffect} from 'react';

import type {Terrain} from '@/domain/terrain';
import {useTerrain} from '@/hooks/useTerrain';

import {getPaneName, RELIEF_Z_INDEX} from './leafletPanes';
import {shadeRelief, type ReliefColors} from './shadeRelief';

/** Terrain tiles arrive in quick succession; the relief is drawn when they pause. */
const REDRAW_DELAY_MS = 300;

const LIGHT_COLORS: ReliefColors = {
  shadow: [92, 106, 96],
  light: [255, 255, 255],
  upland: [176, 190, 150],
};
const DARK_COLORS: ReliefColors = {
  shadow: [0, 0, 0],
  light: [78, 94, 110],
  upland: [38, 54, 52],
};

class ReliefLayer extends L.GridLayer {
  constructor(
    private readonly terrain: Terrain,
    private readonly colors: ReliefColors,
    pane: string,
  ) {
    super({pane, maxNativeZoom: 9, updateWhenZooming: false});
  }

  protected createTile(tile: L.Coords): HTMLElement {
    const image = shadeRelief(this.terrain, tile, this.colors);
    const canvas = document.createElement('canvas');
    canvas.width = image.width;
    canvas.height = image.height;
    canvas.getContext('2d')?.putImageData(image, 0, 0);
    return canvas;
  }
}

/** Shades the base map with the terrain that the app has downloaded for its profile. */
export function Relief({map, isDark}: {map: L.Map; isDark: boolean}): null {
  const terrain = useTerrain();
  useEffect(() => {
    const layer = new ReliefLayer(
      terrain,
      isDark ? DARK_COLORS : LIGHT_COLORS,
      getPaneName(map, RELIEF_Z_INDEX),
    );
    const timer = setTimeout(() => layer.addTo(map), REDRAW_DELAY_MS);
    return () => {
      clearTimeout(timer);
      layer.remove();
    };
  }, [map, terrain, isDark]);
  return null;
}
