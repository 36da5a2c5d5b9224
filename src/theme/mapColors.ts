export interface MapColors {
  zone: string;
  zoneFill: string;
  corridor: string;
  geofence: string;
  geofenceFill: string;
  /** The first is the colour of a single path. */
  paths: string[];
  draft: string;
  draftFill: string;
  casing: string;
  alarm: string;
}

export const IMAGERY_MAP_COLORS: MapColors = {
  zone: '#5ef29a',
  zoneFill: '#3ddc8440',
  corridor: '#d1fae5',
  geofence: '#ffa14d',
  geofenceFill: '#ffa14d33',
  paths: ['#ffe14d', '#4dd2ff', '#ff9ecb'],
  draft: '#155dfc',
  draftFill: '#155dfc40',
  casing: '#ffffff',
  alarm: '#fb2c36',
};

/** Darker, because the standard base map is light. */
export const STANDARD_MAP_COLORS: MapColors = {
  ...IMAGERY_MAP_COLORS,
  zone: '#0a7a38',
  corridor: '#0f766e',
  geofence: '#e8710a',
  paths: ['#b88700', '#0284c7', '#db2777'],
};
