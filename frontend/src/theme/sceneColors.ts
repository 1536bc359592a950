/** The light of one zone. The ambient colours multiply a face by its direction, and the sun adds to them. */
interface ZoneLight {
  readonly topLight: string;
  readonly sideLight: string;
  readonly bottomLight: string;
  readonly sunLight: string;
}

export interface SceneColors {
  readonly zenith: string;
  readonly horizon: string;
  /** What the ground fades into below the horizon. */
  readonly haze: string;
  readonly cloud: string;
  /** Window glass from outside runs between these two. */
  readonly glassShade: string;
  readonly glassHighlight: string;
  readonly sunElevationRad: number;
  readonly site: ZoneLight;
  readonly exterior: ZoneLight;
  readonly interior: ZoneLight;
}

/** Morning in the light theme, and dusk with the lamps on in the dark one. Finishes stay near their true colours in both. */
export const SCENE_COLORS: Record<'light' | 'dark', SceneColors> = {
  light: {
    zenith: '#8DBBF2',
    horizon: '#E6EFFA',
    haze: '#F1F1EE',
    cloud: '#FFFFFF',
    glassShade: '#41688F',
    glassHighlight: '#A9CDEE',
    sunElevationRad: 0.72,
    site: { topLight: '#B9C0D0', sideLight: '#B4B7BE', bottomLight: '#96948C', sunLight: '#5A5038' },
    exterior: { topLight: '#BFC5D2', sideLight: '#C6C7CE', bottomLight: '#B0A99F', sunLight: '#4A4534' },
    interior: { topLight: '#EFEDEB', sideLight: '#F4F1EC', bottomLight: '#F8F5F0', sunLight: '#1E1B14' },
  },
  dark: {
    zenith: '#111E3C',
    horizon: '#5B6088',
    haze: '#2B3350',
    cloud: '#84708A',
    glassShade: '#E9A552',
    glassHighlight: '#FFE6AE',
    sunElevationRad: 0.5,
    site: { topLight: '#424C68', sideLight: '#424960', bottomLight: '#30323C', sunLight: '#36281A' },
    exterior: { topLight: '#838BA6', sideLight: '#9093A8', bottomLight: '#77737A', sunLight: '#634B26' },
    interior: { topLight: '#F2E9DB', sideLight: '#EDE2D2', bottomLight: '#EADFCE', sunLight: '#1C140A' },
  },
};
