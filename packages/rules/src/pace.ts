const SLICE_MS = 25;
const ITEMS_PER_LOOK_AT_CLOCK = 64;

/** Lets the screen draw and answer taps. A resolved promise would not: it runs ahead of both. */
export const giveWay = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

/** Like `forEach`, but a long run gives way now and then. */
export async function forEachPaced<T>(
  items: Iterable<T>,
  visit: (item: T, index: number) => void,
): Promise<void> {
  let index = 0;
  let sliceStart = Date.now();
  for (const item of items) {
    visit(item, index++);
    if (index % ITEMS_PER_LOOK_AT_CLOCK === 0 && Date.now() - sliceStart > SLICE_MS) {
      await giveWay();
      sliceStart = Date.now();
    }
  }
}
