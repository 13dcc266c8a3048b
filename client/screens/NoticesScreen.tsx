import type { ReactElement } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";

import type { Notice } from "@core/content/types";

import { AppText } from "@/components/AppText";
import { EmptyState } from "@/components/EmptyState";
import { DetailHeader } from "@/components/Header";
import { List } from "@/components/List";
import { ListCard } from "@/components/ListCard";
import { NoticeByline } from "@/components/notices/NoticeByline";
import { Column, Screen } from "@/components/Screen";
import { UnreadDot } from "@/components/UnreadDot";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useContent } from "@/hooks/useContent";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { useReadNoticeIds } from "@/hooks/useReadNoticeIds";
import { useText } from "@/hooks/useText";
import { commonText } from "@/locales/common";
import { noticesText } from "@/locales/notices";

export function NoticesScreen(): ReactElement {
  const text = useText(noticesText);
  const { screens } = useText(commonText);
  const { notices } = useContent();
  const readIds = useReadNoticeIds();
  const pull = usePullToRefresh();
  return (
    <Screen>
      <Column>
        <DetailHeader title={screens.Notices} />
      </Column>
      <List
        data={notices}
        extraData={readIds}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NoticeCard notice={item} unread={!readIds.has(item.id)} />}
        refreshControl={<RefreshControl {...pull} />}
        ListEmptyComponent={<EmptyState icon="bell" title={text.none} hint={text.noneHint} />}
      />
    </Screen>
  );
}

function NoticeCard({ notice, unread }: { notice: Notice; unread: boolean }): ReactElement {
  const text = useText(noticesText);
  const navigation = useAppNavigation();
  return (
    <ListCard
      testID={`notice-${notice.id}`}
      title={notice.title}
      onPress={() => navigation.navigate("Notice", { noticeId: notice.id })}
    >
      <View style={styles.details}>
        <NoticeByline notice={notice} />
        {unread && (
          <View style={styles.unread}>
            <UnreadDot />
            <AppText variant="tag" color="danger">
              {text.unread}
            </AppText>
          </View>
        )}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  unread: { flexDirection: "row", alignItems: "center", gap: 4, paddingTop: 4 },
});
