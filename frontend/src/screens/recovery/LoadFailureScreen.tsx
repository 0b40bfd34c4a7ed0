import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { loadApp } from '../../store/lifecycle';

export function LoadFailureScreen(): ReactElement {
  const app = useApp();
  const reload = useAction(() => loadApp(app));
  return (
    <ScrollScreen
      footer={
        <Button
          label="Try again"
          isLoading={reload.isPending}
          onPress={reload.run}
        />
      }
    >
      <EmptyState
        icon={HardDrive}
        tone="warning"
        title="Couldn't open your library"
        description="This phone's storage didn't answer. Nothing was deleted, and your apps are unlocked."
      />
    </ScrollScreen>
  );
}
