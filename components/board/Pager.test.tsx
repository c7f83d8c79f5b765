import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { Pager } from "./Pager";

const onPage = (page) => (
  <Pager page={page} pageCount={3} renderPage={(index) => <Text>{`Page ${index}`}</Text>} />
);

it("ends on the wanted page, though that changes before the pager is ready", async () => {
  jest.useFakeTimers();
  await render(onPage(0));
  await screen.rerender(onPage(1));
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.getByText("Page 1")).toBeOnTheScreen();
});
