import { useContentStore } from "@/store/contentStore";

import { useReadNoticeIds } from "./useReadNoticeIds";

export function useUnreadCount(): number {
  const readIds = useReadNoticeIds();
  const notices = useContentStore((state) => state.content?.notices);
  return notices?.filter((notice) => !readIds.has(notice.id)).length ?? 0;
}
