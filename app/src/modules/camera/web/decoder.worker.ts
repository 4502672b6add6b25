import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

import type { DecoderReply } from './decoder';

// Left alone, the library would fetch its decoder from a public CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

const detector = new BarcodeDetector({
  formats: [
    'code_128',
    'code_39',
    'qr_code',
    'data_matrix',
    'upc_a',
    'upc_e',
    'ean_13',
    'ean_8',
    'itf',
  ],
});

self.onmessage = async ({ data: frame, ports }: MessageEvent<ImageBitmap>) => {
  const reply: DecoderReply = await detector.detect(frame).then(
    barcodes => ({
      codes: barcodes.flatMap(barcode => barcode.rawValue || []),
    }),
    error => ({ error: String(error) }),
  );
  frame.close();
  ports[0]?.postMessage(reply);
};
