import reader from 'zxing-wasm/reader/zxing_reader.wasm';
import type * as phone from './qrDecoder';

// Read before barcode-detector loads, which fills the gap under the same name.
const hasOwnDecoder = 'BarcodeDetector' in globalThis;

/** Where the browser has no decoder, expo-camera would fetch one from a CDN. This points it at ours. */
export const prepareQrDecoder: typeof phone.prepareQrDecoder = async () => {
  if (hasOwnDecoder) return;
  const [{ prepareZXingModule }, { Asset }] = await Promise.all([
    import('barcode-detector'),
    import('expo-asset'),
  ]);
  await prepareZXingModule({
    overrides: { locateFile: () => Asset.fromModule(reader).uri },
    fireImmediately: true,
  });
};
