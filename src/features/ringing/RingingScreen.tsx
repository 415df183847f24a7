import { Screen } from '@/ui/Screen';

export function RingingScreen() {
  return <Screen title="Alarm">{null}</Screen>;
}
