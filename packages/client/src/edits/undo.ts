import type { Edit } from "../cellar/edit";

/** An edit that takes an earlier one back. */
export type Undo = (edit: Edit) => Promise<void>;
