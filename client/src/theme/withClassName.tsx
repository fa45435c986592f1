import { cssInterop } from "nativewind";
import type { ComponentType } from "react";
import type { ViewProps } from "react-native";

/**
 * Lets one of Paper's components take `className`. NativeWind gets a wrapper, because it would
 * otherwise also rework the styles that Paper gives the component inside its other ones.
 */
export function withClassName<Props extends object>(Component: ComponentType<Props>) {
  const Styled = (props: Props & Pick<ViewProps, "className">) => <Component {...props} />;
  cssInterop(Styled as ComponentType<Pick<ViewProps, "style">>, { className: "style" });
  return Styled;
}
