export type PlotErrorCode = 'footprintOutsidePlot';
