import type { ReactElement, SyntheticEvent } from "react";

type WindowWithNavigation = Window & { navigation?: EventTarget };

const firstAddress = location.href;

/** Keeps the app's route in the address bar, so that a reload returns to the same screen. */
function followAddress({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): void {
  const phone: WindowWithNavigation | null = currentTarget.contentWindow;
  phone?.navigation?.addEventListener("currententrychange", () => {
    history.replaceState(null, "", phone.location.href);
  });
}

/**
 * Loads this same page at a phone's size. It takes an iframe, since menus, modals and
 * useWindowDimensions go by the window, whatever box the app is drawn in.
 */
export function PhoneWindow(): ReactElement {
  return (
    <main className="backdrop">
      <iframe className="phone" title="Kratje" src={firstAddress} onLoad={followAddress} />
    </main>
  );
}
