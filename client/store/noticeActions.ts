import { updateRecords, useRecordsStore } from "./recordsStore";

export function markNoticeRead(noticeId: string): void {
  if (useRecordsStore.getState().readNotices.some((read) => read.noticeId === noticeId)) return;
  updateRecords(({ readNotices }) => ({
    readNotices: [...readNotices, { noticeId, readAt: new Date().toISOString() }],
  }));
}
