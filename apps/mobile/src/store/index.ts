import { configureStore } from "@reduxjs/toolkit";
import { useSelector, useStore } from "react-redux";
import { deviceSlice } from "./device";
import { listingSlice } from "./listing";
import { syncSlice } from "./sync";
import { viewSlice } from "./view";

// Redux's development checks would walk every beer at every action.
const skipListing = { ignoredPaths: ["listing"], ignoreActions: true };

export function makeStore() {
  return configureStore({
    reducer: {
      device: deviceSlice.reducer,
      listing: listingSlice.reducer,
      sync: syncSlice.reducer,
      view: viewSlice.reducer,
    },
    middleware: (defaults) =>
      defaults({ immutableCheck: skipListing, serializableCheck: skipListing }),
  });
}

export type KratjeStore = ReturnType<typeof makeStore>;

export const useKratjeStore = useStore.withTypes<KratjeStore>();
export const useKratjeSelector = useSelector.withTypes<ReturnType<KratjeStore["getState"]>>();
