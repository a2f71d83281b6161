let markReady: () => void;

/** Until then the database is still opening, and the router has nowhere to go. */
export const navigatorReady = new Promise<void>((resolve) => (markReady = resolve));

export const markNavigatorReady = (): void => markReady();
