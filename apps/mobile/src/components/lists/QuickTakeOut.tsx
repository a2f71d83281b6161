import type { ReactNode } from "react";
import { useDispatch } from "react-redux";
import { useBeer } from "@/hooks/use-collection";
import { useKratjeSelector } from "@/store";
import { viewChanged } from "@/store/view";
import { TakeOutSheet } from "../batch/TakeOutSheet";

/** Lives outside the row that opens it, since a filter may drop that row with its last bottle. */
export function QuickTakeOut(): ReactNode {
  const dispatch = useDispatch();
  const taking = useKratjeSelector(({ view }) => view.taking);
  const found = useBeer(taking?.beerId ?? null).data;
  if (!found) return null;
  return (
    <TakeOutSheet
      beer={found.beer}
      batches={found.batches}
      batchId={taking?.batchId}
      onClose={() => dispatch(viewChanged({ taking: null }))}
    />
  );
}
