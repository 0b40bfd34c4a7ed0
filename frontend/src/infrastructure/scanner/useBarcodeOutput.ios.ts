import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../../services/device/barcodeScanner';

/** AVFoundation reports UPC-A as EAN-13 with a leading zero. */
const BARCODE_TYPES: ScannedObjectType[] = ['ean-13'];

/** Reads barcodes with AVFoundation. react-native.config.js keeps ML Kit out of the iOS build. */
export function useBarcodeOutput({ onBarcode }: CameraViewProps): CameraOutput {
  return useObjectOutput({
    types: BARCODE_TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) {
        if (value) {
          onBarcode(value);
        }
      }
    },
  });
}
