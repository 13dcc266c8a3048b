import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorName } from "@/constants/colors";
import { useColors } from "@/hooks/useTheme";

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A control's icon. It is decoration: the label belongs to the control. */
export function Icon({ name, size = 20, color = "text" }: IconProps): ReactElement {
  const colors = useColors();
  return (
    // The box keeps its place while the icon font loads.
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather name={name} size={size} color={colors[color]} />
    </View>
  );
}
