import type { PlotErrorCode } from '@/domain/design/plot/errorCodes';

export const plotErrors: Record<PlotErrorCode, string> = {
  footprintOutsidePlot: 'المبنى يتجاوز حدود الأرض. حرّكه إلى الداخل أو صغّره.',
};
