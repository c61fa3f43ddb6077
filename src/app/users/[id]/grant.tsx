import { packageGrantSchema } from "@remada/core/api/packages";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PackageFields } from "@/components/credits/package-fields";
import { FormPage } from "@/components/form/form-page";
import { finishChange } from "@/components/navigation/finish-change";
import { useWrite } from "@/hooks/mutations/use-write";
import { useUser } from "@/hooks/queries/use-users";
import { useRouteId } from "@/hooks/use-route-params";
import { useSchemaForm } from "@/hooks/use-schema-form";

export default function GrantPackageScreen(): ReactNode {
  const { t } = useTranslation();
  const studentId = useRouteId();
  const form = useSchemaForm(packageGrantSchema, {
    student_id: studentId,
    lessons_total: "",
    expires_on: null,
    note: "",
  });
  const write = useWrite((api) => api.packages.grant, "credits");
  return (
    <FormPage
      title={t("credits.grant")}
      subtitle={useUser(studentId).data?.name}
      submitLabel={t("credits.grant")}
      form={form}
      write={write}
      toInput={(body) => ({ body })}
      onSaved={({ lessons_total }) => finishChange(t("credits.granted", { count: lessons_total }))}
    >
      <PackageFields />
    </FormPage>
  );
}
