import { useState, type ReactElement } from "react";

import { formatDay } from "@core/calendar/format";
import { publishedMonths } from "@core/calendar/periods";
import { firstDayOf, monthOf } from "@core/dates";

import { AppText } from "@/components/AppText";
import { DetailHeader } from "@/components/Header";
import { Menu, MenuRow } from "@/components/Menu";
import { ScrollScreen } from "@/components/ScrollScreen";
import { Section } from "@/components/Section";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useFeed, usePrinting } from "@/hooks/useCalendarExport";
import { useContent } from "@/hooks/useContent";
import { useOpenLink } from "@/hooks/useOpenLink";
import { useLanguage, useText } from "@/hooks/useText";
import { useToday } from "@/hooks/useWallClock";
import { commonText } from "@/locales/common";
import { exportText } from "@/locales/export";
import type { ScreenProps } from "@/navigation/routes";

export function ExportScreen({ route }: ScreenProps<"Export">): ReactElement {
  const text = useText(exportText);
  const { screens } = useText(commonText);
  const language = useLanguage();
  const content = useContent();
  const today = useToday();
  const openLink = useOpenLink();
  const feed = useFeed();
  const [allMonths, setAllMonths] = useState(false);

  const months = publishedMonths(content);
  const wanted = route.params?.month ?? monthOf(today);
  const month = months.find((published) => published >= wanted) ?? months.at(-1)!;
  const { print, sharePdf } = usePrinting(allMonths ? months : [month]);

  return (
    <ScrollScreen>
      <DetailHeader title={screens.Export} subtitle={content.area?.name} />
      <Section title={text.paper}>
        <SegmentedControl
          label={text.period}
          segments={[
            { value: false, label: formatDay(firstDayOf(month), language, "month") },
            { value: true, label: text.allMonths },
          ]}
          value={allMonths}
          onChange={setAllMonths}
        />
        <Menu>
          <MenuRow icon="printer" label={text.print} detail={text.printHint} onPress={print} />
          {sharePdf && <MenuRow icon="share" label={text.sharePdf} onPress={sharePdf} />}
        </Menu>
      </Section>
      {feed && (
        <Section title={text.subscribe}>
          <AppText color="secondary">{text.subscribeHint}</AppText>
          <Menu>
            {feed.links.map(({ kind, url }) => (
              <MenuRow
                key={kind}
                icon="calendar"
                label={text.feeds[kind]}
                onPress={() => openLink(url)}
              />
            ))}
          </Menu>
          <AppText variant="note" color="secondary">
            {text.address}
          </AppText>
          <AppText variant="note" selectable>
            {feed.address}
          </AppText>
        </Section>
      )}
    </ScrollScreen>
  );
}
