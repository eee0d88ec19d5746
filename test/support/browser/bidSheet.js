/** Goes from Lot Detail to the confirm step of a max bid of `amountText`. */
export const enterMaxBid = async (app, amountText) => {
  await app.pressButton("Set max bid");
  await app.fillField("Your max bid", amountText);
  await app.pressButton("Set max bid");
};

export const submitMaxBid = async (app, amountText) => {
  await enterMaxBid(app, amountText);
  await app.pressButton("Confirm max bid");
};

/** Waits until Lot Detail shows `priceText` as the lot's price. */
export const waitForPrice = (app, priceText) =>
  app.page.getByTestId("price").getByText(priceText, { exact: true }).waitFor();
