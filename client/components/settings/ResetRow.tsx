import { useState, type ReactElement } from "react";
import { Modal, ScrollView, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Menu, MenuRow } from "@/components/Menu";
import { GUTTER } from "@/constants/layout";
import { useText } from "@/hooks/useText";
import { makeStyles } from "@/hooks/useTheme";
import { commonText } from "@/locales/common";
import { settingsText } from "@/locales/settings";
import { resetApp } from "@/store/alertsStore";

/** Asks in a dialog of our own, because `Alert.alert` does nothing in a browser. */
export function ResetRow(): ReactElement {
  const styles = useStyles();
  const text = useText(settingsText);
  const { cancel } = useText(commonText);
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);

  function confirm(): void {
    close();
    void resetApp();
  }

  return (
    <View style={styles.row}>
      <Menu>
        <MenuRow danger icon="trash-2" label={text.reset} onPress={() => setAsking(true)} />
      </Menu>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        visible={asking}
        aria-label={text.resetQuestion}
        onRequestClose={close}
      >
        <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
          <Card style={styles.dialog}>
            <AppText variant="section" heading={2}>
              {text.resetQuestion}
            </AppText>
            <AppText color="secondary">{text.resetWarning}</AppText>
            <View style={styles.actions}>
              <Button kind="neutral" label={cancel} style={styles.action} onPress={close} />
              <Button
                kind="danger"
                label={text.confirmReset}
                style={styles.action}
                onPress={confirm}
              />
            </View>
          </Card>
        </ScrollView>
      </Modal>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { paddingTop: 8 },
  scrim: { backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: GUTTER,
    paddingVertical: 64,
  },
  dialog: { width: "100%", maxWidth: 400, gap: 12, padding: GUTTER },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  action: { flexGrow: 1 },
}));
