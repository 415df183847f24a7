import type { ReactNode } from 'react';

import { Screen } from '@/ui/Screen';

export function SoundPickerScreen({ onDone }: { alarmId: string; onDone: () => void }): ReactNode {
  return (
    <Screen title="Sound" onBack={onDone}>
      {null}
    </Screen>
  );
}
