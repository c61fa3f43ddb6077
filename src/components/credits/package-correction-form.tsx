import { type LessonPackage, packageCorrectionSchema } from "@remada/core/api/packages";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormPage } from "@/components/form/form-page";
import { finishChange } from "@/components/navigation/finish-change";
import { Toggle } from "@/components/ui/toggle";
import { useWrite } from "@/hooks/mutations/use-write";
import { pickChangedFields, useSchemaForm } from "@/hooks/use-schema-form";

import { PackageFields } from "./package-fields";

export function PackageCorrectionForm({
  lessonPackage,
}: {
  lessonPackage: LessonPackage;
}): ReactNode {
  const { t } = useTranslation();
  const { id, lessons_total, lessons_used, expires_on } = lessonPackage;
  const write = useWrite((api) => api.packages.correct, "bookings");
  const form = useSchemaForm(packageCorrectionSchema, {
    lessons_total: String(lessons_total),
    expires_on,
    void_remaining: false,
    note: "",
  });
  const isVoiding: boolean = useWatch({ control: form.control, name: "void_remaining" });

  function setVoiding(isOn: boolean): void {
    form.resetField("lessons_total");
    form.resetField("expires_on");
    form.setValue("void_remaining", isOn, { shouldDirty: true });
  }

  return (
    <FormPage
      title={t("credits.correct")}
      subtitle={t("credits.usage", { used: lessons_used, count: lessons_total })}
      form={form}
      write={write}
      toInput={(values) => ({
        params: { id },
        body: { ...pickChangedFields(form, values), note: values.note },
      })}
      onSaved={() => finishChange(t("common.saved"))}
    >
      <Toggle
        label={t("credits.void")}
        hint={t("credits.voidHint")}
        isOn={isVoiding}
        onChange={setVoiding}
      />
      <PackageFields showsOnlyNote={isVoiding} />
    </FormPage>
  );
}
