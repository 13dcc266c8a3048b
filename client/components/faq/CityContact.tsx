import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { phoneHref, webHref } from "@core/text/links";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { useContent } from "@/hooks/useContent";
import { useOpenLink } from "@/hooks/useOpenLink";
import { useText } from "@/hooks/useText";
import { commonText } from "@/locales/common";

/** The city's phone and site, as far as it has published them. */
export function CityContact({ title }: { title?: string }): ReactElement | null {
  const text = useText(commonText);
  const openLink = useOpenLink();
  const { phone = "", url = "" } = useContent().city ?? {};
  const call = phoneHref(phone);
  const site = webHref(url);
  if (!phone && !site) return null;
  return (
    <View style={[styles.contact, !!title && styles.apart]}>
      {!!title && (
        <AppText variant="label" color="secondary" heading={2}>
          {title}
        </AppText>
      )}
      <View style={styles.buttons}>
        {call && (
          <Button
            kind="secondary"
            icon="phone"
            label={text.callCity}
            onPress={() => openLink(call)}
          />
        )}
        {site && (
          <Button
            kind="secondary"
            icon="external-link"
            label={text.citySite}
            onPress={() => openLink(site)}
          />
        )}
      </View>
      {/* A tablet or a computer cannot dial, so the number is also there to read. */}
      {!!phone && (
        <AppText selectable variant="note" color="secondary">
          {phone}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  contact: { width: "100%", alignItems: "center", gap: 8 },
  apart: { paddingTop: 24 },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 8,
    maxWidth: "100%",
  },
});
