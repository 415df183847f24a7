import type { ReactNode } from 'react';

import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

export function TagsSection({ onRegister }: { onRegister: () => void }): ReactNode {
  return (
    <Section title="Tags">
      <Row label="Register tag" onPress={onRegister} />
    </Section>
  );
}
