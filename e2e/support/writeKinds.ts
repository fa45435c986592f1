import type { Page } from "@playwright/test";
import * as broadcasts from "@yearbook/common/endpoints/broadcasts";
import * as clothing from "@yearbook/common/endpoints/clothing";
import * as forum from "@yearbook/common/endpoints/forum";
import * as media from "@yearbook/common/endpoints/media";
import * as orders from "@yearbook/common/endpoints/orders";
import * as printer from "@yearbook/common/endpoints/printer";
import * as profiles from "@yearbook/common/endpoints/profiles";
import * as quotes from "@yearbook/common/endpoints/quotes";
import { DAY } from "@yearbook/common/rules/durations";
import { scenery } from "../../server/src/standIn/demoClass/pictures";
import { fill, shown, tap } from "./pages";
import { pickFiles } from "./pickFiles";

async function openShop(me) {
  const body = { name: "Hoodie", sizes: ["M", "L"], colours: ["Navy"], priceCents: 2990 };
  const item = await me.call(clothing.createItem, { body });
  const deadline = new Date(Date.now() + 3 * DAY).toISOString();
  await me.call(clothing.setDeadline, { body: { deadline } });
  return { itemId: item.id, size: "M", colour: "Navy", quantity: 1 };
}

/**
 * Each kind prepares an organiser's class, and says where to start, how to make one write, how many
 * the database has, and where the app shows it as saved. A queued one is sent again unasked.
 */
export const WRITE_KINDS = {
  async order(me) {
    await openShop(me);
    return {
      endpoint: orders.placeOrder,
      start: "/app/clothing",
      async write(page: Page) {
        await tap(page, /^Hoodie, €29.90/);
        await page.getByRole("radio", { name: "L", exact: true }).click();
        await tap(page, /^Order ·/);
      },
      saved: async () => (await me.call(orders.listOrders)).items.length,
      onScreen: (page: Page) => shown(page, /^1 × L, Navy$/),
    };
  },

  broadcast: async (me) => ({
    endpoint: broadcasts.sendBroadcast,
    start: "/app/broadcasts",
    async write(page: Page) {
      await tap(page, "Write the first");
      await fill(page, "Subject", "Class photo");
      await fill(page, "Message", "Friday at eight.");
      await tap(page, "Preview");
      await tap(page, "Send now");
    },
    saved: async () => (await me.call(broadcasts.listBroadcasts)).items.length,
    onScreen: (page: Page) => page.getByRole("button", { name: /^Delete.*Class photo/ }),
  }),

  quote: async (me) => ({
    endpoint: quotes.createQuote,
    start: "/app/quotes",
    async write(page: Page) {
      await tap(page, "Add the first");
      await fill(page, "Quote", "The proof is trivial.");
      await fill(page, "Who said it?", "Herr Brandt");
      await tap(page, "Add quote");
    },
    saved: async () => (await me.call(quotes.listQuotes)).items.length,
    onScreen: (page: Page) => page.getByRole("checkbox", { name: /The proof is trivial/ }),
  }),

  async photo(me) {
    const { id } = await me.call(media.createAlbum, { body: { name: "Trip" } });
    const file = { ...(await scenery(0)), name: "IMG_1.jpg" };
    return {
      endpoint: media.uploadPhoto,
      start: "/app/albums",
      async write(page: Page) {
        await tap(page, /^Trip/);
        await pickFiles(page, "Add photos", [file]);
      },
      // A test cannot read a file out of the browser's request.
      argsOf: () => ({ body: { albumId: id }, file }),
      saved: async () => (await me.call(media.getAlbum, { params: { id } })).photoCount,
      onScreen: (page: Page) => page.getByRole("button", { name: /^Photo \d+ from/ }),
    };
  },

  async post(me) {
    const { id } = await me.call(forum.createThread, { body: { title: "Cake" } });
    return {
      endpoint: forum.createPost,
      isQueued: true,
      start: "/app/forum",
      async write(page: Page) {
        await tap(page, /^Cake/);
        await fill(page, "Your reply", "Brownies from me");
        await tap(page, "Send");
      },
      doubt: /^(Sending|Waiting for a connection)/,
      saved: async () => (await me.call(forum.listPosts, { params: { id } })).items.length,
      onScreen: (page: Page) => page.getByTestId("post").filter({ visible: true }),
    };
  },

  async draft(me) {
    const fields = [{ key: "job", label: "Dream job", type: "short", required: true }];
    await me.call(profiles.setTemplate, { body: { fields, photoSlots: 1 } });
    return {
      endpoint: profiles.saveMyProfile,
      isQueued: true,
      start: "/app/profiles",
      async write(page: Page) {
        await tap(page, /^My profile/);
        await fill(page, "Dream job", "Pilot");
      },
      doubt: /^(Saving|Kept on this device)/,
      saved: async () => Number((await me.call(profiles.getMyProfile)).answers.job === "Pilot"),
      onScreen: (page: Page) => shown(page, "Saved. Only you can see it."),
    };
  },

  async tick(me) {
    await me.call(orders.placeOrder, { body: await openShop(me) });
    await me.call(clothing.closeRound);
    return {
      endpoint: printer.tickHandOuts,
      isQueued: true,
      start: "/app/clothing/hand-out",
      write: (page: Page) => page.getByRole("checkbox").first().click(),
      doubt: "1 tick is not sent yet.",
      saved: async () => Number((await me.call(printer.listHandOuts)).items[0].orders[0].handedOut),
      onScreen: (page: Page) => page.getByRole("checkbox", { checked: true }),
    };
  },
};
