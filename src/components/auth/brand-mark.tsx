import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Column } from "@/components/ui/stack";
import { Typography } from "@/components/ui/typography";
import { space } from "@/theme/metrics";

export function BrandMark(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column style={styles.brand}>
      <View aria-hidden>
        <Image source={require("@/assets/logo.png")} style={styles.logo} />
      </View>
      <Typography role="heading" variant="brand" allowFontScaling={false}>
        Remada
      </Typography>
      <Typography variant="detail" color="muted" isCentered>
        {t("auth.tagline")}
      </Typography>
    </Column>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center" },
  logo: { width: 76, height: 76, marginBottom: space.xs },
});
