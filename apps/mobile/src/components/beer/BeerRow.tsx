import { totalBottles } from "@kratje/rules/counts";
import type { ListedBeer } from "@kratje/rules/listing";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useFormats } from "@/contexts/language-context";
import { styleAndAbv } from "@/lib/describe";
import { Row, type RowProps } from "../Row";
import { RatingBadge } from "../tasting/RatingBadge";
import { BottleBadge } from "./BottleBadge";
import { ListChip } from "./ListChip";

interface Props extends Pick<RowProps, "choice" | "action" | "onPress" | "onLongPress"> {
  beer: ListedBeer;
  /** Where beers from several lists stand together. */
  withList?: boolean;
}

export const BeerRow = memo(function BeerRow({ beer, withList, ...row }: Props): ReactNode {
  const formats = useFormats();
  return (
    <Row
      title={beer.name}
      details={[beer.brewery, styleAndAbv(beer, formats)]}
      onPress={() => router.navigate(`/beers/${beer.id}`)}
      {...row}
    >
      <View style={styles.badges}>
        {withList && <ListChip list={beer.list} />}
        {beer.list === "stock" && (
          <BottleBadge count={totalBottles(beer.batches)} outOf={beer.bottles} list="stock" />
        )}
        {beer.list === "done" && <RatingBadge rating={beer.rating} />}
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({ badges: { alignItems: "flex-end", gap: 4 } });
