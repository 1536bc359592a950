import { Screen } from '@/components/ui/Screen';

export function ModelsScreen() {
  return <Screen>{null}</Screen>;
}
