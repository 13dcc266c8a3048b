import { useRef, useState, type ReactElement } from "react";
import { TextInput, View } from "react-native";

import { RADIUS, textSize } from "@/constants/layout";
import { useText } from "@/hooks/useText";
import { makeStyles, useColors } from "@/hooks/useTheme";
import { commonText } from "@/locales/common";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  /** To put other text in the field later, change this together with the field's `key`. */
  initialText?: string;
  onTyped: (text: string) => void;
  onSubmit?: () => void;
  testID?: string;
}

/** Uncontrolled on purpose: writing text back during Japanese input ends the composition. */
export function SearchField({
  label,
  placeholder,
  initialText = "",
  onTyped,
  onSubmit,
  testID,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const text = useText(commonText);
  const input = useRef<TextInput>(null);
  const [hasText, setHasText] = useState(initialText !== "");
  const [focused, setFocused] = useState(false);

  function report(typed: string): void {
    setHasText(typed !== "");
    onTyped(typed);
  }

  function clear(): void {
    input.current?.clear();
    input.current?.focus();
    report("");
  }

  return (
    <View style={[styles.field, focused && styles.focused]}>
      <Icon name="search" color="muted" />
      <TextInput
        ref={input}
        testID={testID}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder ?? label}
        placeholderTextColor={colors.muted}
        defaultValue={initialText}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={report}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {hasText && <IconButton bare icon="x" label={text.clear} onPress={clear} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  input: {
    // A line height would push an iOS field's text off centre.
    fontSize: textSize(16).fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    color: colors.text,
    // The field's own border shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
