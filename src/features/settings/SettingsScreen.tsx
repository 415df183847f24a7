import type { ReactNode } from 'react';

import { Screen } from '@/ui/Screen';

interface Props {
  tags: ReactNode;
  backup: ReactNode;
  onOpenAppearance: () => void;
}

export function SettingsScreen({ tags, backup }: Props) {
  return (
    <Screen title="Settings" inTabs>
      {tags}
      {backup}
    </Screen>
  );
}
