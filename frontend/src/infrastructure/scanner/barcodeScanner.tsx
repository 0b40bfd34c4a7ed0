import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Camera, VisionCamera } from 'react-native-vision-camera';
import type {
  BarcodeScanner,
  CameraViewProps,
} from '../../services/device/barcodeScanner';
import { useBarcodeOutput } from './useBarcodeOutput';

function CameraView(props: CameraViewProps): ReactElement {
  const output = useBarcodeOutput(props);
  // Given a position, the session looks the camera up itself and reports a missing one to `onError`.
  return (
    <Camera
      isActive
      device="back"
      orientationSource="interface"
      outputs={[output]}
      onError={props.onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const barcodeScanner: BarcodeScanner = {
  async requestPermission() {
    return VisionCamera.cameraPermissionStatus === 'not-determined'
      ? VisionCamera.requestCameraPermission()
      : VisionCamera.cameraPermissionStatus === 'authorized';
  },
  openSettings: () => Linking.openSettings(),
  CameraView,
};
