import type { SyncStatus } from "@kratje/client/sync/engine";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { deviceStateStored } from "./device";

const initialState: SyncStatus = { waiting: 0, rejected: 0, progress: null, failure: null };

/** The state of the queue. The queue itself is in SQLite, with the records that it marks. */
export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    syncStatusChanged(state, { payload }: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers(builder) {
    builder.addCase(deviceStateStored, (state, { payload }) =>
      payload.sessionId ? state : initialState,
    );
  },
});

export const { syncStatusChanged } = syncSlice.actions;
