/** The scenery behind an elevation: noon in the light theme and dusk in the dark one. */
export const ELEVATION_COLORS = {
  light: { horizon: '#F4F8FD', ground: '#E7E1D3', groundLine: '#BDB39B' },
  dark: { horizon: '#46587A', ground: '#1F1E1C', groundLine: '#5A5447' },
} as const;
