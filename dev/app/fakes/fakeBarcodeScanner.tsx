import type { ReactElement } from 'react';
import { Row } from '../../../frontend/src/components/Flex';
import { PillButton } from '../../../frontend/src/components/Pill';
import type {
  BarcodeScanner,
  CameraViewProps,
} from '../../../frontend/src/services/device/barcodeScanner';
import { spacing } from '../../../frontend/src/theme/layout';
import { answerPrompt, type FakeDevice } from './fakeDevice';

const SAMPLE_BARCODES = {
  'Show Dune': '9780441172719',
  'Show an unknown book': '9799999999990',
  'Show a cereal box': '4006381333931',
};

/** A real camera reports the same code on several frames. */
const FRAME_COUNT = 3;

function FakeCameraView({ onBarcode }: CameraViewProps): ReactElement {
  function showBarcode(value: string): void {
    for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex += 1) {
      onBarcode(value);
    }
  }

  return (
    <Row
      wrap
      justify="center"
      gap="xs"
      style={{ padding: spacing.md, zIndex: 1 }}
    >
      {Object.entries(SAMPLE_BARCODES).map(([label, value]) => (
        <PillButton
          key={value}
          label={label}
          onPress={() => showBarcode(value)}
        />
      ))}
    </Row>
  );
}

export function createFakeBarcodeScanner(device: FakeDevice): BarcodeScanner {
  return {
    async requestPermission() {
      const cameraPermission = answerPrompt(device.getState().cameraPermission);
      device.setState({ cameraPermission });
      return cameraPermission === 'approved';
    },

    openSettings: async () => device.setState({ cameraPermission: 'approved' }),
    CameraView: FakeCameraView,
  };
}
