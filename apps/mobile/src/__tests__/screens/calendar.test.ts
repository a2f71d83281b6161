import { fireEvent, screen } from "@testing-library/react-native";
import { field, fill, tap } from "../support/gestures";
import { launchApp } from "../support/launch-app";
import { stockedPhone } from "../support/stocked-phone";

test("a day from the calendar lands in the sheet that opened it", async () => {
  const { openDatabase, beerId } = await stockedPhone();
  await launchApp({ openDatabase, url: `/beers/${beerId}` });
  await tap("Add tasting note");
  await fill({ "How was it?": "Dry", "Tasted on": "2024-03-01" });
  await tap("Open calendar");

  // It draws the month, between its neighbours, once it knows its size.
  const [sizer] = screen
    .UNSAFE_getByProps({ mode: "single" })
    .findAll(({ props }) => props.onLayout);
  fireEvent(sizer, "layout", { nativeEvent: { layout: { width: 390, height: 436 } } });
  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
  fireEvent.press(screen.getAllByRole("button", { name: "3" })[1]);

  await screen.findByRole("button", { name: "Save" });
  expect(field("Tasted on")).toHaveDisplayValue("03/03/2024");
  expect(field("How was it?")).toHaveDisplayValue("Dry");
});
