import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useLargeText } from "@/hooks/useLargeText";
import { useText } from "@/hooks/useText";
import { commonText } from "@/locales/common";

import { AppText } from "./AppText";
import { Box } from "./elements";
import { IconButton } from "./IconButton";

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A control at the right edge. */
  action?: ReactNode;
}

/** The heading of a tab's first screen. */
export function TabHeader(props: HeaderProps): ReactElement {
  return <Header variant="tabTitle" {...props} />;
}

/** The heading of any other screen, beside its back button. */
export function DetailHeader(props: HeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const text = useText(commonText);
  const back = (
    <IconButton icon="arrow-left" label={text.back} onPress={() => navigation.goBack()} />
  );
  return <Header variant="title" leading={back} {...props} />;
}

function Header({
  title,
  subtitle,
  action,
  variant,
  leading,
}: HeaderProps & { variant: "tabTitle" | "title"; leading?: ReactNode }): ReactElement {
  // At full size a large title would break inside its words.
  const largeText = useLargeText();
  return (
    <Box style={styles.header}>
      {leading}
      <Box style={styles.titles}>
        <AppText variant={largeText ? "section" : variant} heading={1}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="note" color="secondary">
            {subtitle}
          </AppText>
        )}
      </Box>
      {action}
    </Box>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "flex-start", gap: 12 },
  titles: { flex: 1, alignSelf: "center" },
});
