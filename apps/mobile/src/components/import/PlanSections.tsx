import { groupBy } from "@kratje/rules/arrays";
import { dotted } from "@kratje/rules/display/dotted";
import { type ImportPlan, tally } from "@kratje/rules/import/import-plan";
import type { ImportProblem } from "@kratje/rules/import/problems";
import { LISTS } from "@kratje/schemas";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "@/contexts/language-context";
import { Row } from "../Row";
import { SwitchRow } from "../SwitchRow";
import { amountsLine } from "./amounts";
import { Excerpt } from "./Excerpt";
import { PlannedRow } from "./PlannedRow";
import { Totals } from "./Totals";
import { problemText, shortened } from "./wording";

interface Props extends PropsWithChildren {
  plan: ImportPlan;
  problems: readonly ImportProblem[];
  addRepeats: boolean;
  onAddRepeats(add: boolean): void;
}

/** What an import will do. The children come after its totals and problems, and before its beers. */
export function PlanSections({
  plan,
  problems,
  addRepeats,
  onAddRepeats,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { batches, tastings } = tally(plan.repeats);
  const newByList = groupBy(
    plan.additions.filter(({ held }) => !held),
    ({ list }) => list,
  );
  const spread = LISTS.flatMap((list) => {
    const beers = newByList.get(list);
    return beers ? `${t(`lists.name.${list}`)}\u00a0${number(beers.length)}` : [];
  });

  return (
    <>
      <Totals
        {...tally(plan.additions)}
        groups={plan.groups.length}
        beersLabel={t("importing.newBeers")}
        beersDetail={dotted(...spread)}
      />
      <Excerpt
        title={t("importing.problems", { count: problems.length })}
        items={problems}
        renderItem={(problem) => (
          <Row
            icon="alert-circle-outline"
            title={dotted(t("importing.row", { row: problem.row }), shortened(problem.beer ?? ""))}
            details={[problemText(problem, t)]}
          />
        )}
      />
      {children}
      <Excerpt
        title={t("importing.toAdd")}
        items={plan.additions}
        renderItem={(beer) => <PlannedRow beer={beer} note={beer.held && t("importing.joins")} />}
      />
      <Excerpt
        title={t("importing.repeats")}
        items={plan.repeats}
        renderItem={(beer) => <PlannedRow beer={beer} />}
      >
        {batches + tastings > 0 && (
          <SwitchRow
            title={t("importing.skipRepeats")}
            details={[amountsLine({ batches, tastings }, t)]}
            on={!addRepeats}
            onChange={(skip) => onAddRepeats(!skip)}
          />
        )}
      </Excerpt>
    </>
  );
}
