import type { ReactNode } from 'react';

import { Sheet } from '@/ui/Sheet';

interface Props {
  alarmId: string;
  onClose: () => void;
  hidden: boolean;
  onRegisterTag: () => Promise<string | null>;
}

export function OptionsSheet({ hidden, onClose }: Props): ReactNode {
  return (
    !hidden && (
      <Sheet title="Alarm options" onClose={onClose}>
        {null}
      </Sheet>
    )
  );
}
