import { QueryClientProvider } from "@tanstack/react-query";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Provider as StoreProvider } from "react-redux";
import { LanguageProvider } from "@/contexts/language-context";
import { LookProvider } from "@/contexts/look-context";
import { makeQueryClient } from "@/lib/query-client";
import { makeStore } from "@/store";

/** All that a screen needs besides the collection, so that an error screen can do without it. */
export function Surroundings({ children }: PropsWithChildren): ReactNode {
  const [store] = useState(makeStore);
  const [queryClient] = useState(makeQueryClient);

  return (
    <GestureHandlerRootView>
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <LanguageProvider>
            <LookProvider>{children}</LookProvider>
          </LanguageProvider>
        </QueryClientProvider>
      </StoreProvider>
    </GestureHandlerRootView>
  );
}
