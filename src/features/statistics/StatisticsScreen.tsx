import { Screen } from '@/ui/Screen';

export function StatisticsScreen() {
  return (
    <Screen title="Statistics" inTabs>
      {null}
    </Screen>
  );
}
