import { Screen } from '@/components/ui/Screen';

export function ModelPreviewScreen() {
  return <Screen>{null}</Screen>;
}
