import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { AddressStep, type Applicant } from "@/components/account/AddressStep";
import { CodeStep } from "@/components/account/CodeStep";
import { useKratjeSelector } from "@/store";

export default function SignInRoute(): ReactNode {
  const params = useLocalSearchParams<{ new?: string }>();
  const email = useKratjeSelector((state) => state.device.owner?.email ?? "");
  const [applicant, setApplicant] = useState<Applicant>({ email, signUp: params.new === "1" });
  const [mailed, setMailed] = useState(false);

  function awaitCode(addressed: Applicant): void {
    setApplicant(addressed);
    setMailed(true);
  }

  return mailed ? (
    <CodeStep {...applicant} onRestart={() => setMailed(false)} />
  ) : (
    <AddressStep {...applicant} onMailed={awaitCode} />
  );
}
