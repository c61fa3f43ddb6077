import type { Lesson } from "@remada/core/api/bookings";
import { formatPhone } from "@remada/core/input/phone";
import { toRioWallTime } from "@remada/core/rio-time";
import { getCancellationDeadline, isCancellationTimely } from "@remada/core/rules/booking-rules";
import { isExpired } from "@remada/core/rules/credit-rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { dialPhone } from "@/components/feedback/dial-phone";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Typography } from "@/components/ui/typography";
import { useProfile } from "@/hooks/queries/use-profile";
import { useNow } from "@/hooks/use-now";

type CancellationTermsProps = {
  lesson: Pick<Lesson, "date" | "start_time" | "package_expires_on">;
};

/** Shows the student's cancellation deadline, and after it, how to reach the school. */
export function CancellationTerms({ lesson }: CancellationTermsProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const schoolPhone = useProfile().data?.school_phone;

  if (isCancellationTimely(lesson, now)) {
    return (
      <Card
        leading={<Icon name="time-outline" />}
        title={t("booking.cancelUntil", {
          time: toRioWallTime(getCancellationDeadline(lesson)).time,
        })}
        subtitle={t(
          isExpired(lesson.package_expires_on, now)
            ? "booking.packageExpired"
            : "booking.creditReturns",
        )}
      />
    );
  }
  return (
    <Card
      leading={<Icon name="call-outline" />}
      title={t("booking.contactSchool")}
      subtitle={t("booking.deadlinePassed")}
      onPress={schoolPhone ? () => dialPhone(schoolPhone) : undefined}
    >
      {schoolPhone ? (
        <Typography variant="label" color="link">
          {formatPhone(schoolPhone)}
        </Typography>
      ) : null}
    </Card>
  );
}
