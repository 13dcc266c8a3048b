import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { RADIUS } from "@/constants/layout";
import { useLargeText } from "@/hooks/useLargeText";
import { makeStyles } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

/** One card of rows. */
export function Menu({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.menu}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export interface MenuRowProps extends TouchableProps {
  label: string;
  detail?: string;
  /** A Feather icon on a tinted tile, or any other tile. */
  icon?: IconName | ReactElement;
  /** Stands before the chevron. A row with no `onPress` has no chevron. */
  trailing?: ReactNode;
  danger?: boolean;
}

export function MenuRow({
  label,
  detail,
  icon,
  trailing,
  danger,
  ...touchable
}: MenuRowProps): ReactElement {
  const styles = useStyles();
  // Large text needs the tile's width more than the tile.
  const showIcon = !useLargeText();
  const Row = touchable.onPress ? Touchable : View;
  return (
    <Row style={styles.row} {...(touchable as object)}>
      {showIcon &&
        (typeof icon === "string" ? (
          <View style={[styles.tile, danger && styles.dangerTile]}>
            <Icon name={icon} color={danger ? "danger" : "accent"} />
          </View>
        ) : (
          icon
        ))}
      <View style={styles.texts}>
        <AppText variant="row" color={danger ? "danger" : "text"}>
          {label}
        </AppText>
        {!!detail && (
          <AppText variant="note" color="secondary">
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
      {touchable.onPress && <Icon name="chevron-right" size={18} color="muted" />}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  menu: { paddingVertical: 4, borderRadius: RADIUS.hero },
  separator: { height: 1, backgroundColor: colors.border },
  row: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: 56, paddingVertical: 12 },
  tile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.button,
    backgroundColor: colors.accentTint,
  },
  dangerTile: { backgroundColor: colors.dangerTint },
  texts: { flex: 1 },
}));
