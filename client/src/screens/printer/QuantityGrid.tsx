import { sumOf } from "@yearbook/common/rules/arrays";
import { inBands } from "@yearbook/common/rules/printer/grids";
import type { ItemOption } from "@yearbook/common/schemas/clothing";
import type { Grid } from "@yearbook/common/schemas/printer";
import { Text, useWindowDimensions, View } from "react-native";
import { usePrinterText } from "../../translations/printer";
import { Swatch } from "../../components/clothing/Swatch";
import { COLUMN_WIDTH } from "../../components/screen/ScreenFrame";
import { useTextScale } from "../../hooks/screen/useTextScale";

// In points at the usual text size.
const WIDTH = { leastLabel: 88, swatch: 24, total: 44, leastCell: 27, letter: 8 };
/** The screen's, the card's and the panel's padding. */
const MARGINS = 32 + 24 + 12;

interface Line {
  label: string;
  colour?: ItemOption;
  quantities: number[];
  total: number;
}

/** Colours sit beside their numbers where there is room, and above them where there is not. */
function useLayout({ sizes, rows, sizeTotals }: Grid) {
  const { width } = useWindowDimensions();
  const fontScale = useTextScale();
  const available = (Math.min(width, COLUMN_WIDTH) - MARGINS) / fontScale;
  const widths = sizes.map(({ name }) => Math.max(WIDTH.leastCell, name.length * WIDTH.letter + 3));
  const words = rows.flatMap(({ colour }) => colour.name.split(" "));
  const label = Math.max(
    WIDTH.leastLabel,
    ...words.map((word) => word.length * WIDTH.letter + WIDTH.swatch),
  );
  const isBeside = label + sumOf(widths, Number) + WIDTH.total <= available;
  let bands = inBands(widths, available);
  if (bands.length > 1) {
    // Sizes that nobody ordered give way before the table is split.
    const ordered = [...sizes.keys()].filter((column) => sizeTotals[column]);
    bands = inBands(
      ordered.map((column) => widths[column] ?? 0),
      available,
    ).map((band) => band.flatMap((at) => ordered[at] ?? []));
  }
  return { widths, label, isBeside, bands, fontScale };
}

/** Pieces by colour and size, with the sums of rows and columns. */
export function QuantityGrid({ grid }: { grid: Grid }) {
  const t = usePrinterText();
  const { widths, label, isBeside, bands, fontScale } = useLayout(grid);
  const cell = (column: number) => ({ flex: widths[column] });
  const labelWidth = { width: label * fontScale };
  const totalWidth = { minWidth: WIDTH.total * fontScale };

  const lines: Line[] = grid.rows.map((row) => ({ ...row, label: row.colour.name }));
  if (lines.length > 1) {
    lines.push({ label: t("overview.total"), quantities: grid.sizeTotals, total: grid.pieces });
  }

  function spoken({ label, colour, quantities, total }: Line, band: number[]) {
    const counts = band
      .filter((column) => quantities[column])
      .map((column) => `${quantities[column]} × ${grid.sizes[column]?.name}`);
    const name = colour?.unavailable ? `${label} (${t("overview.unavailable")})` : label;
    return `${name}: ${[...counts, t("pieces", { count: total })].join(", ")}`;
  }

  function renderLine(line: Line, band: number[], isLastBand: boolean) {
    const { label, colour, quantities, total } = line;
    const name = (
      <View
        className="max-w-full shrink flex-row items-center gap-1.5"
        style={isBeside && labelWidth}
      >
        {colour && <Swatch swatch={colour.swatch} size={14} />}
        <Text
          className={`min-w-0 shrink text-sm font-bold ${colour?.unavailable ? "text-warn line-through" : "text-ink"}`}
        >
          {label}
        </Text>
      </View>
    );
    return (
      <View
        key={colour?.id ?? "total"}
        accessible
        role="group"
        aria-label={spoken(line, band)}
        className={`gap-1 py-2 ${colour ? "border-t border-card" : "border-t-2 border-line"}`}
      >
        {!isBeside && (
          <View className="flex-row flex-wrap items-center gap-x-2 px-1">
            {name}
            {/* Beside the name, since at the right it would read as the last size's. */}
            {isLastBand && (
              <Text className="text-sm text-ink">{t("pieces", { count: total })}</Text>
            )}
          </View>
        )}
        <View className="flex-row items-center">
          {isBeside && name}
          {band.map((column) => {
            const count = quantities[column];
            const isLacking = colour?.unavailable || grid.sizes[column]?.unavailable;
            const tone = !count ? "text-muted" : isLacking ? "text-warn" : "text-ink";
            const weight = colour ? "font-normal" : "font-bold";
            return (
              <Text
                key={column}
                className={`text-center text-sm ${tone} ${weight}`}
                style={cell(column)}
              >
                {count || "·"}
              </Text>
            );
          })}
          {isBeside && (
            <Text className="text-right text-sm font-extrabold text-ink" style={totalWidth}>
              {total}
            </Text>
          )}
        </View>
      </View>
    );
  }

  return bands.map((band, index) => (
    <View key={index} className={`rounded-xl bg-raised ${isBeside ? "px-2.5" : "px-1.5"}`}>
      {!isBeside && (
        // Stripes lead the eye from a size down to its numbers, past the colours' names.
        <View aria-hidden className="absolute inset-x-1.5 inset-y-0 flex-row">
          {band.map((column, at) => (
            <View
              key={column}
              className={at % 2 ? "bg-canvas" : "bg-transparent"}
              style={cell(column)}
            />
          ))}
        </View>
      )}
      <View className="flex-row items-end py-2">
        {isBeside && <View style={labelWidth} />}
        {band.map((column) => (
          <Text
            key={column}
            className={`text-center text-xs font-bold ${grid.sizes[column]?.unavailable ? "text-warn line-through" : "text-muted"}`}
            style={cell(column)}
          >
            {grid.sizes[column]?.name}
          </Text>
        ))}
        {isBeside && (
          <Text className="text-right text-xs font-bold text-muted" style={totalWidth}>
            {t("overview.total")}
          </Text>
        )}
      </View>
      {lines.map((line) => renderLine(line, band, index === bands.length - 1))}
    </View>
  ));
}
