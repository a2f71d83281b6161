import { router } from "expo-router";
import { useDispatch } from "react-redux";
import { type ListView, PLAIN_VIEW, viewChanged } from "@/store/view";

/** Opens the lists on the beers behind a figure. */
export function useShowList(): (view?: Partial<ListView>) => void {
  const dispatch = useDispatch();
  return (view) => {
    dispatch(viewChanged({ ...PLAIN_VIEW, ...view }));
    router.navigate("/");
  };
}
