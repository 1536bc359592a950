import { Screen } from '@/components/ui/Screen';

export function SceneScreen() {
  return <Screen>{null}</Screen>;
}
