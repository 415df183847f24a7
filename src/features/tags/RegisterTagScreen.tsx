import type { ReactNode } from 'react';

import { Screen } from '@/ui/Screen';

export function RegisterTagScreen({ onDone }: { onDone: (tagId: string | null) => void }): ReactNode {
  return (
    <Screen title="Register tag" onBack={() => onDone(null)}>
      {null}
    </Screen>
  );
}
