import type { ReactNode } from 'react';

import { Screen } from '@/ui/Screen';

interface Props {
  preview: ReactNode;
  onBack: () => void;
}

export function AppearanceScreen({ preview, onBack }: Props) {
  return (
    <Screen title="Appearance" onBack={onBack}>
      {preview}
    </Screen>
  );
}
