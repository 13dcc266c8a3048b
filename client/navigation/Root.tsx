import { useMemo, type ReactElement } from "react";

import { localizeAreaContent } from "@core/content/areaContent";

import { AppScreen } from "@/components/AppScreen";
import { LoadingState } from "@/components/EmptyState";
import { ErrorScreen } from "@/components/ErrorScreen";
import { NoContent } from "@/components/NoContent";
import { ContentContext } from "@/hooks/useContent";
import { useLanguage } from "@/hooks/useText";
import { useContentStore } from "@/store/contentStore";
import { loadStoredState } from "@/store/lifecycle";
import { useRecordsStatus, useRecordsStore } from "@/store/recordsStore";
import { useRefreshStore } from "@/store/refreshStore";
import { useSetupStore } from "@/store/setupStore";

import { later } from "./later";
import { SetupNavigator } from "./Navigators";
import { Tabs, type TabsProps } from "./Tabs";

const NotificationQuestion = later("NotificationQuestion");

/** Chooses between first-run setup and the tabs, and hands both the content. */
export function Root(props: TabsProps): ReactElement {
  const language = useLanguage();
  const stored = useContentStore((state) => state.content);
  const content = useMemo(
    () => stored && localizeAreaContent(stored, language),
    [stored, language],
  );
  return (
    <ContentContext value={content}>
      <Stage {...props} />
    </ContentContext>
  );
}

function Stage(props: TabsProps): ReactElement | null {
  const unreadable = useRecordsStatus((status) => status.phase === "unreadable");
  const savedAreaId = useRecordsStore((records) => records.settings?.areaId ?? null);
  const { loaded, content, areaId } = useContentStore();
  const awaitingDownload = useRefreshStore((state) => !content && state.outcome === null);
  const asking = useSetupStore((state) => state.askingAboutNotifications);

  if (unreadable) return <ErrorScreen cause="unreadable" onAction={loadStoredState} />;
  if (!loaded) return null;
  if (awaitingDownload)
    return (
      <AppScreen>
        <NoContent />
      </AppScreen>
    );
  if (asking) return <NotificationQuestion />;
  if (!content || (content.area && savedAreaId !== null)) return <Tabs {...props} />;
  // An area has just been chosen, and its days are being read.
  if (savedAreaId !== null && savedAreaId !== areaId)
    return (
      <AppScreen>
        <LoadingState />
      </AppScreen>
    );
  return <SetupNavigator />;
}
