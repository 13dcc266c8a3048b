import type { ReactElement } from "react";
import { View } from "react-native";

import { COLUMN, MIN_TARGET, RADIUS } from "@/constants/layout";
import { useText } from "@/hooks/useText";
import { makeStyles } from "@/hooks/useTheme";
import { dictionaryText } from "@/locales/dictionary";

import { AppText } from "../AppText";
import { Strip } from "../Strip";
import { Touchable } from "../Touchable";

interface JumpBarProps {
  labels: string[];
  onJump: (label: string) => void;
}

/** The list's index. It runs sideways, since an index down the edge is too fine for a thumb. */
export function JumpBar({ labels, onJump }: JumpBarProps): ReactElement {
  const styles = useStyles();
  const text = useText(dictionaryText);
  return (
    <View style={styles.frame}>
      <Strip style={styles.track} contentContainerStyle={styles.letters}>
        {labels.map((label) => (
          <Touchable
            key={label}
            aria-label={text.jumpTo(label)}
            style={styles.letter}
            onPress={() => onJump(label)}
          >
            <AppText variant="label" color="secondary">
              {label}
            </AppText>
          </Touchable>
        ))}
      </Strip>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { ...COLUMN, paddingVertical: 4 },
  track: { borderRadius: RADIUS.button, backgroundColor: colors.track },
  letters: { flexGrow: 1 },
  // A little over the minimum, so that common phones cut a letter and show that the bar scrolls.
  letter: { flexGrow: 1, minWidth: MIN_TARGET + 2, alignItems: "center", justifyContent: "center" },
}));
