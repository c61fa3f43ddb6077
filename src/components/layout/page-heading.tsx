import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { goBack } from "@/components/navigation/go-back";
import { useIsTabScreen } from "@/components/navigation/tab-insets";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { Typography } from "@/components/ui/typography";
import { space } from "@/theme/metrics";

export type PageHeadingProps = { title?: string; subtitle?: string; actions?: ReactNode };

export function PageHeading({ title, subtitle, actions }: PageHeadingProps): ReactNode {
  const { t } = useTranslation();
  const isTabScreen = useIsTabScreen();
  return (
    <View style={isTabScreen ? styles.tabHeading : styles.stackHeading}>
      {!isTabScreen && (
        <Touchable aria-label={t("common.back")} onPress={goBack} style={styles.backButton}>
          <Icon name="arrow-back" size={24} color="link" />
        </Touchable>
      )}
      <Row gap="sm" wraps>
        <Column fills preferredWidth={120} style={styles.titles}>
          {title ? (
            <Typography role="heading" variant="title" maxFontSizeMultiplier={1.4}>
              {title}
            </Typography>
          ) : null}
          {subtitle ? (
            <Typography variant="detail" color="muted">
              {subtitle}
            </Typography>
          ) : null}
        </Column>
        <Row gap="sm">{actions}</Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  tabHeading: { paddingTop: space.xl, paddingBottom: space.xs },
  stackHeading: { paddingTop: space.sm },
  backButton: { alignSelf: "flex-start" },
  titles: { gap: 0 },
});
