import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import type { PrintService } from "./printService.types";

// In points. The default is US Letter, and iOS ignores the page's own CSS margins.
const A4 = { width: 595, height: 842, margins: { top: 34, right: 34, bottom: 34, left: 34 } };

export const printService: PrintService = {
  async print(html) {
    try {
      await printAsync({ html, ...A4 });
    } catch (error) {
      // iOS rejects when the resident merely closes the dialog.
      if ((error as { code?: string }).code !== "ERR_PRINT_INCOMPLETE") throw error;
    }
  },

  async sharePdf(html) {
    const { uri } = await printToFileAsync({ html, ...A4 });
    await shareAsync(uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },
};
