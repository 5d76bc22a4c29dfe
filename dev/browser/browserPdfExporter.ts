import type { PdfExporter } from '@/services/types';

const FRAME_ID = 'print-frame';

/** A page cannot write a PDF, so the print dialog and its "Save as PDF" replace the share sheet. */
export const browserPdfExporter: PdfExporter = {
  async createPdf({ html, fileName }) {
    const report = new DOMParser().parseFromString(html, 'text/html');
    // The print dialog proposes the title as the file name and appends the extension.
    report.title = fileName.replace(/\.pdf$/, '');
    const source = `<!DOCTYPE html>${report.documentElement.outerHTML}`;
    return URL.createObjectURL(new Blob([source], { type: 'text/html;charset=utf-8' }));
  },

  async sharePdf(uri) {
    // The previous frame is removed only now, because `print` does not block in every browser.
    document.getElementById(FRAME_ID)?.remove();

    const frame = document.createElement('iframe');
    frame.id = FRAME_ID;
    frame.hidden = true;
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.src = uri;
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
