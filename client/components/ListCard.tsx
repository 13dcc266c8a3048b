import type { ReactElement, ReactNode } from "react";

import { RADIUS } from "@/constants/layout";
import { makeStyles } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Box } from "./elements";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface ListCardProps extends TouchableProps {
  title: string;
  detail?: string;
  /** More lines under the detail. */
  children?: ReactNode;
  icon?: IconName;
}

/** A row of a long list that leads somewhere. */
export function ListCard({
  title,
  detail,
  children,
  icon = "chevron-right",
  ...rest
}: ListCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={styles.card} {...rest}>
      <Box style={styles.texts}>
        <AppText variant="row">{title}</AppText>
        {!!detail && (
          <AppText variant="note" color="secondary">
            {detail}
          </AppText>
        )}
        {children}
      </Box>
      <Icon name={icon} size={18} color="muted" />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    marginTop: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  texts: { flex: 1, gap: 2 },
}));
