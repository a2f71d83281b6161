import { type DeviceState, FRESH_DEVICE } from "@kratje/client/cellar/device-state";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** A mirror of what SQLite holds. Change it with `edit.remember`. */
export const deviceSlice = createSlice({
  name: "device",
  initialState: FRESH_DEVICE,
  reducers: {
    deviceStateStored: (_state, action: PayloadAction<DeviceState>) => action.payload,
  },
});

export const { deviceStateStored } = deviceSlice.actions;
