import type { ReactNode } from 'react';

import { Screen } from '@/ui/Screen';

interface Props {
  requestedId?: string;
  onOpenOptions: (alarmId: string) => void;
  onPickSound: (alarmId: string) => void;
}

export function AlarmsScreen(_props: Props): ReactNode {
  return <Screen inTabs>{null}</Screen>;
}
