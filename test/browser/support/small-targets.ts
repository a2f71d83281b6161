import type { Page } from "@playwright/test";

const ROLES = ["button", "checkbox", "radio", "switch", "tab"];
const CONTROLS = ["input", "textarea", ...ROLES.map((role) => `[role=${role}]`)].join();

// Paper gives these 40 points and a hitSlop of 10, which only a phone applies.
const CALENDAR_ARROWS = "[data-testid$=-month]";

/** The controls on screen that are less than 44 points wide or high. */
export function smallTargets(page: Page): Promise<string[]> {
  return page
    .locator(`:is(${CONTROLS}):not(${CALENDAR_ARROWS})`)
    .evaluateAll((controls: HTMLElement[]) =>
      controls
        .filter(
          (control) =>
            control.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
            Math.min(control.offsetWidth, control.offsetHeight) < 44,
        )
        .map((control) => control.ariaLabel ?? control.innerText),
    );
}
