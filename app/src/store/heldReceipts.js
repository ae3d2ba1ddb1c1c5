import { addEndpoints, loadedRows, pagedBy } from "./api";

const queueApi = addEndpoints([], (build) => ({
  heldReceipts: build.infiniteQuery(
    pagedBy(() => ({ url: "/editor/receipts" })),
  ),
}));

/** The receipts that wait for an editor, oldest first, as far as they are loaded. */
export const useHeldReceipts = (options) => {
  const query = queueApi.useHeldReceiptsInfiniteQuery(undefined, options);
  return { query, receipts: loadedRows(query, "receipts") };
};

/** Takes a decided receipt off the queue without loading every page again. */
export const leaveQueue = (id) =>
  queueApi.util.updateQueryData("heldReceipts", undefined, ({ pages }) => {
    for (const page of pages)
      page.receipts = page.receipts.filter((receipt) => receipt.id !== id);
  });
