import { KitProvider, ScreenChromeContext } from '@/components';
import { useOptionalLocation, useSessionKey, useSessionStage } from '@/data';
import { WarmUp } from '@/features/audits/components/WarmUp';
import { DataProvider, WorkspaceGate } from '@/features/session';
import { OfflineBanner, SyncEffects, SyncStatusButton } from '@/features/sync';
import { storeClock } from '@/format';
import { Navigation } from '@/navigation/Navigation';
import { SchemeProvider } from '@/theme';

const chromeByStage = {
  signedOut: {},
  signedIn: { banner: <OfflineBanner /> },
  inLocation: {
    banner: <OfflineBanner />,
    headerAccessory: <SyncStatusButton />,
  },
};

/** Mounted afresh for each user and location, so that nothing of the last remains. */
function SessionScreens() {
  const stage = useSessionStage();
  storeClock.timeZone = useOptionalLocation()?.timeZone;
  return (
    <KitProvider key={useSessionKey()}>
      <ScreenChromeContext value={chromeByStage[stage]}>
        <Navigation stage={stage}>
          {stage === 'inLocation' && (
            <>
              <SyncEffects />
              <WarmUp />
            </>
          )}
        </Navigation>
      </ScreenChromeContext>
    </KitProvider>
  );
}

export function App() {
  return (
    <SchemeProvider>
      <DataProvider>
        <WorkspaceGate>
          <SessionScreens />
        </WorkspaceGate>
      </DataProvider>
    </SchemeProvider>
  );
}
