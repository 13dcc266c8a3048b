import type { ReactElement } from "react";

import { useLanguage, useText } from "@/hooks/useText";
import { commonText } from "@/locales/common";
import { describeOutcome } from "@/locales/updates";
import { hasSucceeded, refreshContent, useRefreshStore } from "@/store/refreshStore";

import { Button } from "./Button";
import { EmptyState, LoadingState } from "./EmptyState";

/** Stands in for content that the device does not hold, with the reason and a way to retry. */
export function NoContent(): ReactElement {
  const text = useText(commonText);
  const language = useLanguage();
  const { activity, outcome } = useRefreshStore();
  if (!outcome || activity === "downloading") return <LoadingState label={text.downloading} />;
  return (
    <EmptyState
      icon="cloud-off"
      title={text.noContent}
      hint={hasSucceeded(outcome) ? undefined : describeOutcome(outcome, language)}
    >
      <Button
        label={text.retry}
        icon="refresh-cw"
        busy={activity === "checking"}
        onPress={refreshContent}
      />
    </EmptyState>
  );
}
