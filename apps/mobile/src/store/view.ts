import type { BeerFilter } from "@kratje/rules/filters";
import { type BeerOrder, usualOrder } from "@kratje/rules/sorting";
import type { ListName } from "@kratje/schemas";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** How the lists are being looked at. Other screens set this to show the beers behind a figure. */
export interface ListView {
  list: ListName;
  typed: string;
  filter: BeerFilter;
  order: BeerOrder;
  /** The ids of the selected beers, or null when not selecting. */
  selection: string[] | null;
  /** The beer, and its batch, for which the Take out sheet is open. */
  taking: { beerId: string; batchId?: string } | null;
}

export const PLAIN_VIEW: ListView = {
  list: "stock",
  typed: "",
  filter: {},
  order: usualOrder("name"),
  selection: null,
  taking: null,
};

export const viewSlice = createSlice({
  name: "view",
  initialState: PLAIN_VIEW,
  reducers: {
    viewChanged(state, { payload }: PayloadAction<Partial<ListView>>) {
      Object.assign(state, payload);
    },
    /** Undefined takes a condition off. */
    filterChanged(state, { payload }: PayloadAction<BeerFilter>) {
      state.filter = Object.fromEntries(
        Object.entries({ ...state.filter, ...payload }).filter(([, value]) => value !== undefined),
      );
    },
    selectionToggled(state, { payload: id }: PayloadAction<string>) {
      const selection = state.selection ?? [];
      state.selection = selection.includes(id)
        ? selection.filter((other) => other !== id)
        : [...selection, id];
    },
  },
  selectors: {
    selectIsFiltered: (view) => Object.keys(view.filter).length > 0,
  },
});

export const { viewChanged, filterChanged, selectionToggled } = viewSlice.actions;
export const { selectIsFiltered } = viewSlice.selectors;
