import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Box } from "./elements";

interface SectionProps {
  title: string;
  children?: ReactNode;
}

/** A heading and what stands under it. With no children it is a list's header row. */
export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <Box style={styles.section}>
      <AppText variant="section" heading={2}>
        {title}
      </AppText>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, paddingTop: 8 },
});
