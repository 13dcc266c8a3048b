import type { ReactElement } from "react";

import { ToastHost } from "@/components/ToastHost";

/** Mounted once the first screen is drawn, and for as long as the app runs. */
export function AfterFirstScreen(): ReactElement {
  return <ToastHost />;
}
