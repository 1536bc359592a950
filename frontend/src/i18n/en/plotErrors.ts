import type { PlotErrorCode } from '@/domain/design/plot/errorCodes';

export const plotErrors: Record<PlotErrorCode, string> = {
  footprintOutsidePlot: 'The building crosses the plot boundary. Move it inside or make it smaller.',
};
