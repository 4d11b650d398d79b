import { useState } from 'react';
import { LibraryDialogHost } from '../../components/library/LibraryDialogHost';
import type { LibraryDialog } from '../../components/library/libraryDialog';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useLibrary } from '../../stores/libraryStore';
import { useAreSettingsLoaded } from '../../stores/settingsStore';
import { HomeContent } from './HomeContent';
import { HomeHeader } from './HomeHeader';
import { HomeSkeleton } from './HomeSkeleton';
import { LibraryUnavailable } from './LibraryUnavailable';

export function HomeScreen() {
  const libraryStatus = useLibrary((library) => library.status);
  // The skeleton has no text, so nothing shows in the wrong language before the settings load.
  const status = useAreSettingsLoaded() ? libraryStatus : 'loading';
  const [dialog, setDialog] = useState<LibraryDialog | null>(null);

  return (
    <ScreenFrame>
      <HomeHeader
        hasActions={status === 'ready'}
        onNewFolder={() => setDialog({ type: 'newFolder' })}
      />
      {status === 'loading' && <HomeSkeleton />}
      {status === 'ready' && <HomeContent onOpenDialog={setDialog} />}
      {(status === 'unreadable' || status === 'newerVersion') && (
        <LibraryUnavailable reason={status} />
      )}
      {dialog && <LibraryDialogHost dialog={dialog} onChange={setDialog} />}
    </ScreenFrame>
  );
}
