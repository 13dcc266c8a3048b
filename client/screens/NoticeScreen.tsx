import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { formatDay } from "@core/calendar/format";
import type { Day } from "@core/dates";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { GoneScreen } from "@/components/GoneScreen";
import { DetailHeader } from "@/components/Header";
import { NoticeByline } from "@/components/notices/NoticeByline";
import { RichText } from "@/components/RichText";
import { ScrollScreen } from "@/components/ScrollScreen";
import { Section } from "@/components/Section";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useContent } from "@/hooks/useContent";
import { useLanguage, useText } from "@/hooks/useText";
import { commonText } from "@/locales/common";
import { noticesText } from "@/locales/notices";
import type { ScreenProps } from "@/navigation/routes";
import { markNoticeRead } from "@/store/noticeActions";

export function NoticeScreen({ route }: ScreenProps<"Notice">): ReactElement {
  const { screens } = useText(commonText);
  const notice = useContent().notices.find(({ id }) => id === route.params?.noticeId);
  const shownId = notice?.id;

  useEffect(() => {
    if (shownId) markNoticeRead(shownId);
  }, [shownId]);

  if (!notice) return <GoneScreen title={screens.Notice} />;
  return (
    <ScrollScreen>
      <DetailHeader title={screens.Notice} />
      <Card style={styles.notice}>
        <NoticeByline notice={notice} />
        <AppText selectable variant="section" heading={2}>
          {notice.title}
        </AppText>
        <RichText text={notice.body} />
      </Card>
      {!!notice.affectedDates?.length && <AffectedDates dates={notice.affectedDates} />}
    </ScrollScreen>
  );
}

/** Each date opens the calendar, which alone says what is collected on it. */
function AffectedDates({ dates }: { dates: Day[] }): ReactElement {
  const text = useText(noticesText);
  const language = useLanguage();
  const navigation = useAppNavigation();
  return (
    <Section title={text.affectedDates}>
      <View style={styles.dates}>
        {[...new Set(dates)].sort().map((date) => (
          <Chip
            key={date}
            label={formatDay(date, language)}
            onPress={() =>
              navigation.navigate("HomeTab", { screen: "Calendar", params: { date }, pop: true })
            }
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 12 },
  dates: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
