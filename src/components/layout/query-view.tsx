import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorCallout } from "@/components/feedback/error-callout";
import { Button } from "@/components/ui/button";
import { MessagePanel } from "@/components/ui/message-panel";
import { Skeleton } from "@/components/ui/skeleton";
import type { ScreenQuery } from "@/hooks/queries/use-screen-query";
import { describeError } from "@/i18n/error-text";
import { hasErrorCode } from "@/services/request-error";
import { useIsOffline } from "@/store/connection-store";

import { Page } from "./page";

type QueryViewProps<Data> = { query: ScreenQuery<Data>; children: (data: Data) => ReactNode };

/** Explains missing data: loading, never loaded, or failed. Above cached data, reports a failed refresh. */
export function QueryStatus({ query }: { query: ScreenQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const error = query.isFetching ? null : query.error;
  const retryQuery = (): void => void query.refetch();

  if (query.data !== undefined)
    return isOffline ? null : <ErrorCallout error={error} onRetry={retryQuery} />;
  if (!error && !isOffline) return <Skeleton />;
  return (
    <MessagePanel
      icon={isOffline ? "cloud-offline-outline" : "alert-circle-outline"}
      title={t(isOffline ? "offline.notLoaded" : "common.loadFailed")}
      hint={error ? describeError(t, error) : t("errors.unreachable")}
    >
      <Button
        variant="secondary"
        label={t("common.retry")}
        isBusy={query.isFetching}
        onPress={retryQuery}
      />
    </MessagePanel>
  );
}

export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  return (
    <>
      <QueryStatus query={query} />
      {query.data !== undefined && children(query.data)}
    </>
  );
}

/** Renders a whole screen for one record, or a page that says why the record is unavailable. */
export function RecordLoader<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const isGone = hasErrorCode(query.error, "not_found", "forbidden");
  if (query.data !== undefined && !isGone) return children(query.data);
  return (
    <Page>
      <QueryStatus query={{ ...query, data: undefined }} />
    </Page>
  );
}
