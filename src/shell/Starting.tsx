import { mdiAlertOutline, mdiTab } from '@mdi/js';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { errorText } from '@/store/text';
import { EmptyState } from '@/ui/EmptyState';
import { ThemeProvider } from '@/ui/ThemeProvider';

type Stage<Started> = 'starting' | 'otherTab' | { fault: string } | { started: Started };

interface Props<Started> {
  /** Called once. */
  start(onOtherTab: () => void): Promise<Started>;
  children(started: Started): ReactNode;
}

/** What a browser tab shows until the app can run in it. */
export function Starting<Started>({ start, children }: Props<Started>): ReactNode {
  const [stage, setStage] = useState<Stage<Started>>('starting');
  useEffect(() => {
    start(() => setStage('otherTab')).then(
      (started) => setStage({ started }),
      (error: unknown) => setStage({ fault: errorText(error) }),
    );
  }, [start]);

  if (stage === 'starting') return null;
  if (stage !== 'otherTab' && 'started' in stage) return children(stage.started);
  return (
    <ThemeProvider>
      <View role="main" style={styles.fill}>
        {stage === 'otherTab' ? (
          <EmptyState
            icon={mdiTab}
            message="The alarm clock is open in another tab"
            detail="Your alarms ring there. Close that tab, and this one takes over."
          />
        ) : (
          <EmptyState
            icon={mdiAlertOutline}
            message="The alarm clock could not start"
            detail={stage.fault}
            action={{ label: 'Try again', onPress: () => location.reload() }}
          />
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
