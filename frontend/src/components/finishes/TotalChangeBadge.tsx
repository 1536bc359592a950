import { useLocale } from '@/hooks/useLocale';

import { formatTotalChange } from './finishLabels';
import { Badge } from '../ui/Badge';

export function TotalChangeBadge({ totalChange, isApplied }: { totalChange: number; isApplied: boolean }) {
  const formatters = useLocale();
  if (isApplied) return <Badge tone="accent" label={formatters.t('finishes.selected')} />;
  return <Badge tone={totalChange > 0 ? 'warning' : 'success'} label={formatTotalChange(totalChange, formatters)} />;
}
