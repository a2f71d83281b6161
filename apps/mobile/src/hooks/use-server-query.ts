import type { ServerCall } from "@kratje/client/api/server";
import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { useOnline } from "@/contexts/account-context";
import { SERVER_KEY } from "@/lib/query-client";
import { useSessionId } from "./use-session-id";

type Options<T> = Pick<UseQueryOptions<T>, "refetchInterval" | "placeholderData"> & {
  enabled?: boolean;
};

/** Asks the server as the signed-in user. One sign-in never sees another's answers. */
export function useServerQuery<T>(
  call: ServerCall<T>,
  { enabled = true, ...options }: Options<T> = {},
): UseQueryResult<T> {
  const { account, server } = useOnline();
  const sessionId = useSessionId();
  return useQuery({
    queryKey: [SERVER_KEY, call.url, call.params, call.data, sessionId],
    queryFn: () => (call.anonymous ? server(call) : account.session().call(call)),
    enabled: enabled && (call.anonymous ?? sessionId !== null),
    refetchOnReconnect: true,
    ...options,
  });
}
