import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { PdfExporter } from './types';

// Android reads margins only from `@page`. Older iOS reads only the `margins` option, and recent
// WebKit applies `@page` inside it, so on iOS the rule is reset to avoid a double margin.
const PAGE_MARGIN_RESET = Platform.select({
  ios: '<style>@page { margin: 0; }</style>',
  default: '',
});

export const pdfExporter: PdfExporter = {
  async createPdf({ html, fileName, page: { width, height, margin } }) {
    const { base64 } = await printToFileAsync({
      html: html + PAGE_MARGIN_RESET,
      width,
      height,
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android's WebView otherwise scales the text by the system font size.
      textZoom: 100,
      base64: true,
    });
    if (!base64) {
      throw new Error(`printToFileAsync returned no base64 content for "${fileName}"`);
    }
    // expo-print names its file with a UUID, which the recipient would see.
    const file = new File(Paths.cache, fileName);
    await file.write(base64, { encoding: 'base64' });
    return file.uri;
  },

  sharePdf(uri) {
    return shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
