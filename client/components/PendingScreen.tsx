import type { ReactElement } from "react";

import { LoadingState } from "./EmptyState";
import { DetailHeader } from "./Header";
import { NoContent } from "./NoContent";
import { ScrollScreen } from "./ScrollScreen";

/** A detail screen whose part of the package is still being read, or has been lost. */
export function PendingScreen({ title, lost }: { title: string; lost: boolean }): ReactElement {
  return (
    <ScrollScreen>
      <DetailHeader title={title} />
      {lost ? <NoContent /> : <LoadingState />}
    </ScrollScreen>
  );
}
