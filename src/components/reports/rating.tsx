import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FieldFrame } from "@/components/ui/field";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { useFormField } from "@/hooks/use-schema-form";

const RATINGS = [1, 2, 3, 4, 5];

export function RatingStars({ rating }: { rating: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t("reports.stars", { count: rating })} gap="xs">
      {RATINGS.map((value) => (
        <Icon key={value} name={value <= rating ? "star" : "star-outline"} size={14} color="link" />
      ))}
    </Row>
  );
}

export function RatingField(): ReactNode {
  const { t } = useTranslation();
  const { value: rating, error, setValue } = useFormField<number | null>("rating");
  return (
    <FieldFrame label={t("reports.rating")} error={error}>
      <Row role="radiogroup" aria-label={t("reports.rating")} gap="xs">
        {RATINGS.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === rating}
            aria-label={t("reports.stars", { count: value })}
            onPress={() => setValue(value)}
          >
            <Icon name={value <= (rating ?? 0) ? "star" : "star-outline"} size={32} color="link" />
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}
