type Gradient = readonly [top: string, bottom: string];

/** The skies behind the pictures of models: noon, dawn, garden and dusk. */
export const MODEL_BACKDROPS: Record<'light' | 'dark', readonly Gradient[]> = {
  light: [
    ['#BFD9FA', '#EDF4FE'],
    ['#FBDDB8', '#FEF5EA'],
    ['#BFE5E0', '#EEF9F6'],
    ['#D9D3F7', '#F6F1FC'],
  ],
  dark: [
    ['#172A4A', '#2B4568'],
    ['#33243A', '#63463F'],
    ['#12303A', '#275055'],
    ['#211F45', '#433C69'],
  ],
};
