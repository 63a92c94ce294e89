import { getDocumentAsync } from 'expo-document-picker';

import type { FilesService } from '@/src/services/device/files';
import type { PrinterService } from '@/src/services/device/printer';

export const browserFiles: FilesService = {
  async pickFile({ mimeTypes }) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;

    return {
      name: file.name,
      sizeBytes: file.size,
      async readBase64() {
        const bytes = new Uint8Array(await file.arrayBuffer());
        return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
      },
    };
  },

  async shareTextFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};

export const browserPrinter: PrinterService = {
  async printHtml(html) {
    const frame = document.createElement('iframe');
    frame.hidden = true;
    frame.srcdoc = html;
    frame.addEventListener('load', () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    });
    document.body.append(frame);
  },
};
