export const MIN_CORNER_COUNT = 3;
export const MAX_PLOT_CORNER_COUNT = 20;
export const MIN_PLOT_AREA_M2 = 100;
export const MAX_PLOT_AREA_M2 = 5000;
export const MIN_PLOT_SIDE_M = 0.1;
