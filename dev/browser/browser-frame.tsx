import type { PropsWithChildren, ReactElement } from "react";
import { PhoneWindow } from "./phone-window";
import { SingleTab } from "./single-tab";

const WIDEST_PHONE = 600;

// Decided once: moving the app in or out of the phone window would restart it.
const needsPhoneWindow = window === window.top && window.innerWidth > WIDEST_PHONE;

export function BrowserFrame({ children }: PropsWithChildren): ReactElement {
  return needsPhoneWindow ? <PhoneWindow /> : <SingleTab>{children}</SingleTab>;
}
