import { Children, Fragment, isValidElement, type ComponentProps } from "react";
import { View } from "react-native";
import { Card } from "./Card";
import { Section } from "./Section";

/** The app's signature block: a title over one card whose rows are parted by hairlines. */
export function RowGroup({ children, ...section }: ComponentProps<typeof Section>) {
  return (
    <Section {...section}>
      <Card flush>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <View className="mx-4 h-px bg-canvas" />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
