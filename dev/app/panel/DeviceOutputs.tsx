import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListRow } from '../../../frontend/src/components/ListRow';
import { SettingsGroup } from '../../../frontend/src/components/SettingsGroup';
import type { TextFile } from '../../../frontend/src/services/device/fileSharing';
import { pressNotification, type FakeDevice } from '../fakes/fakeDevice';

const LISTED_NOTIFICATION_COUNT = 3;
const FILE_PREVIEW_LENGTH = 600;

/** What the app has handed to the simulated phone: scheduled notifications and the last shared file. */
export function DeviceOutputs({
  device,
  onClose,
}: {
  device: FakeDevice;
  onClose: () => void;
}): ReactElement {
  const { pendingNotifications, sharedFile } = useStore(device);

  function openNotification(): void {
    onClose();
    pressNotification(device);
  }

  function truncateFile(file: TextFile): void {
    device.setState({
      sharedFile: {
        ...file,
        content: file.content.slice(0, file.content.length / 2),
      },
    });
  }

  return (
    <>
      <SettingsGroup
        title={`Scheduled notifications: ${pendingNotifications.length}`}
      >
        {pendingNotifications
          .slice(0, LISTED_NOTIFICATION_COUNT)
          .map(({ title, fireAt }) => (
            <ListRow
              key={fireAt}
              title={title}
              description={new Date(fireAt).toLocaleString()}
              onPress={openNotification}
            />
          ))}
      </SettingsGroup>
      {sharedFile && (
        <SettingsGroup
          title="Shared file"
          footnote="The document picker returns this file."
        >
          <ListRow
            title={sharedFile.name}
            description={sharedFile.content.slice(0, FILE_PREVIEW_LENGTH)}
          />
          <ListRow
            title="Truncate the file"
            onPress={() => truncateFile(sharedFile)}
          />
        </SettingsGroup>
      )}
    </>
  );
}
