import { Flow } from '../../components/layout/Flow';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { TabHeader } from '../../components/layout/TabHeader';
import { AboutCard } from './components/AboutCard';
import { AssistantCard } from './components/AssistantCard';
import { BackupCard } from './components/BackupCard';
import { DeleteAllCard } from './components/DeleteAllCard';
import { PreferencesCard } from './components/PreferencesCard';

export function SettingsScreen() {
  return (
    <Screen
      header={
        <TabHeader
          title="Settings"
          subtitle="Private, and kept on this device"
        />
      }
    >
      <Scroll>
        <Flow>
          <>
            <PreferencesCard />
            <BackupCard />
          </>
          <AssistantCard />
          <AboutCard />
          <DeleteAllCard />
        </Flow>
      </Scroll>
    </Screen>
  );
}
