import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { COLUMN, RADIUS } from "@/constants/layout";
import { useText } from "@/hooks/useText";
import { makeStyles } from "@/hooks/useTheme";
import { commonText } from "@/locales/common";
import { useRecordsStatus } from "@/store/recordsStore";
import { showToast, useToastStore } from "@/store/toastStore";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

const VISIBLE_MS = { success: 2500, error: 6000 };

const CONFIG: ToastConfig = {
  success: (params) => <ToastCard {...params} />,
  error: (params) => <ToastCard {...params} />,
};

export function ToastHost(): ReactElement {
  const text = useText(commonText);
  const message = useToastStore((state) => state.message);
  const unsaved = useRecordsStatus((status) => status.unsaved);

  useEffect(() => {
    if (unsaved) showToast("error", text.notSaved);
  }, [unsaved, text]);

  useEffect(() => {
    if (!message) return;
    Toast.show({
      type: message.kind,
      text1: message.text,
      visibilityTime: VISIBLE_MS[message.kind],
    });
    useToastStore.setState({ message: null });
  }, [message]);

  return <Toast config={CONFIG} position="bottom" bottomOffset={104} />;
}

function ToastCard({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <View style={COLUMN}>
      <View role="alert" aria-live="assertive" style={styles.toast}>
        <Icon name={type === "error" ? "alert-circle" : "check-circle"} color="page" />
        <AppText variant="label" color="page">
          {text1}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 16,
    borderRadius: RADIUS.field,
    backgroundColor: colors.text,
  },
}));
