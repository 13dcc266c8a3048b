import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { ScrollScreen } from "@/components/Screen";
import { finishSetup } from "@/store/setupStore";

export function NotificationQuestionScreen(): ReactElement {
  return (
    <ScrollScreen>
      <Button label="Later" onPress={finishSetup} />
    </ScrollScreen>
  );
}
