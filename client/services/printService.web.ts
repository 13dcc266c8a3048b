import type { PrintService } from "./printService.types";

const FRAME_ID = "print-frame";

// In a browser expo-print ignores the HTML it is given, and prints the app instead.
export const printService: PrintService = {
  async print(html) {
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement("iframe"), {
      id: FRAME_ID,
      srcdoc: html,
      ariaHidden: "true",
      tabIndex: -1,
    });
    frame.style.cssText = "position:fixed;width:0;height:0;border:0";
    const loaded = new Promise((resolve) => frame.addEventListener("load", resolve));
    document.body.append(frame);
    await loaded;
    frame.contentWindow?.print();
  },
};
