import { Screen } from '@/components/ui/Screen';

export function FitToBudgetScreen() {
  return <Screen>{null}</Screen>;
}
