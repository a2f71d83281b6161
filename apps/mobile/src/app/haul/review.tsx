import type { ReactNode } from "react";
import { Found } from "@/components/Found";
import { TrayReview } from "@/components/haul/TrayReview";
import { useTray } from "@/components/haul/use-tray";
import { useKratjeSelector } from "@/store";

export default function HaulReviewRoute(): ReactNode {
  const tray = useKratjeSelector(({ device }) => device.tray);
  return <Found query={useTray(tray)}>{(lines) => <TrayReview lines={lines} />}</Found>;
}
