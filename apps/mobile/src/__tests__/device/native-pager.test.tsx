import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import PagerView from "react-native-pager-view";
import { NativePager } from "@/device/native-pager";

const setPage = jest.fn();
const onPageChange = jest.fn();

const pagerAt = (page) => (
  <NativePager page={page} onPageChange={onPageChange}>
    {["Stock", "Wish", "Done"].map((name) => (
      <Text key={name}>{name}</Text>
    ))}
  </NativePager>
);

function settleOn(position) {
  fireEvent(screen.UNSAFE_getByType(PagerView), "pageSelected", { nativeEvent: { position } });
}

beforeEach(() => {
  jest.clearAllMocks();
  render(pagerAt(0));
  screen.UNSAFE_getByType(PagerView).instance.setPage = setPage;
});

test("a swipe is reported, and not sent back to the pager", () => {
  settleOn(1);
  screen.rerender(pagerAt(1));

  expect(onPageChange.mock.calls).toEqual([[1]]);
  expect(setPage).not.toHaveBeenCalled();
});

test("a new page moves the pager, and is not reported back", () => {
  screen.rerender(pagerAt(2));
  settleOn(2);

  expect(setPage.mock.calls).toEqual([[2]]);
  expect(onPageChange).not.toHaveBeenCalled();
});

test("a screen reader finds only the page in view", () => {
  screen.rerender(pagerAt(1));

  expect(screen.getByText(/Stock|Wish|Done/)).toHaveTextContent("Wish");
});
