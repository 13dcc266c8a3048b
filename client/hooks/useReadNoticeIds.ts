import { useMemo } from "react";

import { useRecordsStore } from "@/store/recordsStore";

export function useReadNoticeIds(): ReadonlySet<string> {
  const readNotices = useRecordsStore((records) => records.readNotices);
  return useMemo(() => new Set(readNotices.map((read) => read.noticeId)), [readNotices]);
}
