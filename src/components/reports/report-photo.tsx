import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PhotoButtons } from "@/components/photos/photo-buttons";
import { FieldFrame } from "@/components/ui/field";
import { ServerPhoto } from "@/components/ui/server-photo";
import { Column } from "@/components/ui/stack";
import { usePalette } from "@/hooks/use-palette";
import { useFormField } from "@/hooks/use-schema-form";
import { radius } from "@/theme/metrics";

export function ReportPhoto({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ServerPhoto
      url={url}
      accessibilityLabel={t("reports.photo")}
      style={[styles.photo, { backgroundColor: usePalette().hairline }]}
    />
  );
}

/** The `photo` field is undefined to keep `savedUrl`, null to remove it, or a new base64 JPEG. */
export function ReportPhotoField({ savedUrl }: { savedUrl?: string | null }): ReactNode {
  const { t } = useTranslation();
  const { value: photo, error, setValue } = useFormField<string | null | undefined>("photo");
  const keptUrl = photo === undefined ? savedUrl : null;
  return (
    <FieldFrame label={t("reports.optionalPhoto")} error={error}>
      <Column gap="sm">
        {keptUrl ? <ReportPhoto url={keptUrl} /> : null}
        {photo ? (
          <Image
            source={{ uri: `data:image/jpeg;base64,${photo}` }}
            accessibilityLabel={t("reports.photo")}
            style={styles.photo}
          />
        ) : null}
        <PhotoButtons hasPhoto={Boolean(photo ?? keptUrl)} onChange={setValue} />
      </Column>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  photo: { width: "100%", aspectRatio: 4 / 3, borderRadius: radius.field },
});
