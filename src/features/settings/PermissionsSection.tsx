import { mdiAlertOutline, mdiCellphone } from '@mdi/js';
import { Fragment, type ReactNode } from 'react';

import { useAppSelector, usePlatform } from '@/store/hooks';
import type { Feature } from '@/store/ports';
import { Divider } from '@/ui/Divider';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

import { LACK_TEXT, permissionsOf } from './permissions';

export function PermissionsSection(): ReactNode {
  const platform = usePlatform();
  const phone = useAppSelector((state) => state.phone);
  const lacking = (Object.keys(LACK_TEXT) as Feature[]).filter((feature) => phone.lacks.includes(feature));
  return (
    <>
      <Section title="Permissions">
        {permissionsOf(phone).map(({ fix, amiss, icon, ...words }, index) => (
          <Fragment key={words.label}>
            {index > 0 && <Divider />}
            <Row
              {...words}
              icon={amiss ? mdiAlertOutline : icon}
              iconColor={amiss ? 'warning' : 'muted'}
              onPress={fix && (() => platform.phone.fix(fix))}
            />
          </Fragment>
        ))}
      </Section>
      {lacking.length > 0 && (
        <Section title="Needs the phone app">
          {lacking.map((feature, index) => (
            <Fragment key={feature}>
              {index > 0 && <Divider />}
              <Row icon={mdiCellphone} {...LACK_TEXT[feature]} />
            </Fragment>
          ))}
        </Section>
      )}
    </>
  );
}
