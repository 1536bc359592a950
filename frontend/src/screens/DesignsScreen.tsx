import { Screen } from '@/components/ui/Screen';

export function DesignsScreen() {
  return <Screen>{null}</Screen>;
}
