import {
  DEFAULT_LAYER_SETTINGS,
  layerSettingsSchema,
} from '@/domain/mapOverlays';

import {createPersistedAtom} from './persistedAtoms';

export const mapLayersAtom = createPersistedAtom(
  'mapLayers',
  layerSettingsSchema,
  DEFAULT_LAYER_SETTINGS,
);
