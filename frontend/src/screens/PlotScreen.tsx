import { Screen } from '@/components/ui/Screen';

export function PlotScreen() {
  return <Screen>{null}</Screen>;
}
