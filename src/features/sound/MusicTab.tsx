import { mdiMusicNoteOffOutline } from '@mdi/js';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';

import { useAppSelector, usePlatform } from '@/store/hooks';

import { MusicList } from './MusicList';
import { Notice } from './Notice';

/** The only place that asks for the music permission. */
export function MusicTab(props: ComponentProps<typeof MusicList>): ReactNode {
  const { music, phone } = usePlatform();
  const granted = useAppSelector((state) => state.phone.musicAccess === 'granted');
  const [answered, setAnswered] = useState(false);

  useEffect(() => {
    if (granted) return;
    const done = (): void => setAnswered(true);
    music.requestAccess().then(done, done);
  }, [music, granted]);

  if (granted) return <MusicList {...props} />;
  if (!answered) return null;
  return (
    <Notice
      icon={mdiMusicNoteOffOutline}
      message="Music access is off — using default tone"
      detail="Allow it to wake to your own music, which never leaves the phone."
      action={{ label: 'Open settings', onPress: () => phone.fix('sound') }}
    />
  );
}
