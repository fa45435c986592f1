import { screen } from "@testing-library/react-native";
import { renderScreen } from "../../../../test/render";
import { ItemActions } from "./ItemActions";

test.each([false, true])(
  "deleting is offered or explained (ever ordered: %s)",
  async (everOrdered) => {
    const item: any = { id: "hoodie", name: "Hoodie", orderedQuantity: 0, everOrdered };
    await renderScreen(() => <ItemActions item={item} onClose={() => {}} />, { role: "organiser" });
    await screen.findByRole("button", { name: "Edit" });
    expect(!!screen.queryByRole("button", { name: /^Delete/ })).toBe(!everOrdered);
    expect(!!screen.queryByText(/cannot be deleted/)).toBe(everOrdered);
  },
);
