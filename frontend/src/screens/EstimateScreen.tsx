import { Screen } from '@/components/ui/Screen';

export function EstimateScreen() {
  return <Screen>{null}</Screen>;
}
