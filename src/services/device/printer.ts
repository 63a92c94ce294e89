import { printAsync } from 'expo-print';

export interface PrinterService {
  /** Opens the system print dialog. Dismissing it is not an error. */
  printHtml(html: string): Promise<void>;
}

// expo-print defaults to US Letter.
const A4_SIZE_POINTS = { width: 595, height: 842 };

// iOS rejects with this code when the dialog closes without printing.
function isPrintDismissal(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const printer: PrinterService = {
  async printHtml(html) {
    try {
      await printAsync({ html, ...A4_SIZE_POINTS });
    } catch (error) {
      if (!isPrintDismissal(error)) throw error;
    }
  },
};
