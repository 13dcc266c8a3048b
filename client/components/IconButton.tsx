import type { ReactElement } from "react";

import { MIN_TARGET, RADIUS } from "@/constants/layout";
import { makeStyles } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends TouchableProps {
  /** A Feather icon, or any other. */
  icon: IconName | ReactElement;
  label: string;
  /** Without the border, for use inside a field or a card. */
  bare?: boolean;
}

export function IconButton({ icon, label, bare, style, ...rest }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, !bare && styles.bordered, style]}
      {...rest}
    >
      {typeof icon === "string" ? <Icon name={icon} color={bare ? "muted" : "text"} /> : icon}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: { width: MIN_TARGET, height: MIN_TARGET, alignItems: "center", justifyContent: "center" },
  bordered: {
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
