import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Callout } from "@/components/ui/callout";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/stack";
import { useAdapters } from "@/hooks/use-adapters";
import type { PhotoOrigin } from "@/lib/photos/photo-source";

type PhotoButtonsProps = {
  hasPhoto: boolean;
  isWrite?: boolean;
  disabled?: boolean;
  /** Receives a base64 JPEG, or null to remove the photo. */
  onChange: (photo: string | null) => void;
};

export function PhotoButtons({ hasPhoto, onChange, ...chipProps }: PhotoButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { photoSource } = useAdapters();
  const [problem, setProblem] = useState<"denied" | "failed" | null>(null);

  async function pickPhoto(origin: PhotoOrigin): Promise<void> {
    try {
      const result = await photoSource.pickPhoto(origin);
      setProblem(result.status === "denied" ? "denied" : null);
      if (result.status === "picked") onChange(result.base64Jpeg);
    } catch {
      setProblem("failed");
    }
  }

  return (
    <>
      <Row gap="sm" wraps>
        <Chip
          {...chipProps}
          icon="camera-outline"
          label={t("photos.camera")}
          onPress={() => pickPhoto("camera")}
        />
        <Chip
          {...chipProps}
          icon="image-outline"
          label={t("photos.gallery")}
          onPress={() => pickPhoto("gallery")}
        />
        {hasPhoto && (
          <Chip
            {...chipProps}
            icon="trash-outline"
            label={t("photos.remove")}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {problem && <Callout tone="caution" message={t(`photos.${problem}`)} />}
    </>
  );
}
