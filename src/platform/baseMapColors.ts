/** The base map is muted so that saturated colour belongs to aviation data alone. */
export interface BaseMapColors {
  land: string;
  forest: string;
  town: string;
  water: string;
  road: string;
  border: string;
  label: string;
}

export const LIGHT_BASE_MAP_COLORS: BaseMapColors = {
  land: '#EEF1E9',
  forest: '#E2E9DA',
  town: '#E4E3DD',
  water: '#C9DEEE',
  road: '#D9DAD2',
  border: '#9AA3AE',
  label: '#656E7C',
};

export const DARK_BASE_MAP_COLORS: BaseMapColors = {
  land: '#171E26',
  forest: '#17231F',
  town: '#222A34',
  water: '#0D2236',
  road: '#2A333F',
  border: '#566274',
  label: '#8590A0',
};
