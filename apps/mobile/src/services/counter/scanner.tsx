import { type BarcodeSettings, Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { BarcodeCamera, ViewfinderProps } from './types';
import type { ReactNode } from 'react';

// QR codes are left out: many packs carry one beside the barcode, and it names no product.
const PRODUCT_CODES: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14'],
};

function Viewfinder({ torch, onCode, onFail }: ViewfinderProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={PRODUCT_CODES}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={onFail}
    />
  );
}

export const scanner: BarcodeCamera = {
  askPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  Viewfinder,
};
