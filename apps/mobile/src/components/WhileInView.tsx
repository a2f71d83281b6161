import { useIsFocused } from "expo-router";
import { memo, type PropsWithChildren, type ReactNode } from "react";

const Held = memo(
  function Held({ inView, children }: PropsWithChildren<{ inView: boolean }>): ReactNode {
    return inView && children;
  },
  (_before, after) => !after.inView,
);

/** Leaves its children as they were while another screen lies over this one. */
export function WhileInView({ children }: PropsWithChildren): ReactNode {
  return <Held inView={useIsFocused()}>{children}</Held>;
}
