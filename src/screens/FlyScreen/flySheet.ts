import type {AircraftState} from '@/domain/flightTracking';

export type FlySheet = 'ZONES' | 'NEAREST' | 'ROUTE';

export interface FlySheetProps {
  aircraft: AircraftState | null;
  onClose: () => void;
}

export const ZONE_PEEK_RADIUS_NM = 5;

/** The strip and the banners stay visible and usable above a sheet. */
export const NON_MODAL_SHEET_PROPS = {
  isVisible: true,
  hasBackdrop: false,
  maxHeightFraction: 0.6,
};
