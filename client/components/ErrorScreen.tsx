import type { ReactElement } from "react";

import { useText } from "@/hooks/useText";
import { commonText } from "@/locales/common";

import { AppScreen } from "./AppScreen";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

interface ErrorScreenProps {
  cause: keyof (typeof commonText)["en"]["errors"];
  onAction: () => void;
}

export function ErrorScreen({ cause, onAction }: ErrorScreenProps): ReactElement {
  const text = useText(commonText);
  const { title, hint, action } = text.errors[cause];
  return (
    <AppScreen>
      <EmptyState icon="alert-circle" title={title} hint={hint}>
        <Button label={action} onPress={onAction} />
      </EmptyState>
    </AppScreen>
  );
}
