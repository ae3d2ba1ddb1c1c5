import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { leaveQueue, useHeldReceipts } from "../../../store/heldReceipts";
import { useReceiptPhotoQuery } from "./api";

const RECEIPTS_IN_HAND = 3;

/** Keeps the receipt after `id` ready, photo and all, so that an editor never waits between two. */
const useNextReceipt = (id) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { query, receipts } = useHeldReceipts();

  const place = receipts.findIndex((receipt) => receipt.id === id);
  const isOpenToMe = (receipt) => receipt.id !== id && !receipt.review.mine;
  const ahead = receipts.slice(place + 1).filter(isOpenToMe);
  const next = ahead[0] ?? receipts.find(isOpenToMe);
  useReceiptPhotoQuery(next?.receiptPath, { skip: !next });

  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const needsMore =
    ahead.length < RECEIPTS_IN_HAND && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsMore) fetchNextPage();
  }, [needsMore, fetchNextPage]);

  const moveOn = () =>
    next
      ? navigation.setParams({ id: next.id })
      : navigation.popTo("ReceiptQueue");
  return {
    asQueued: receipts[place],
    // Replacing the screen lets it ask about anything typed.
    skip:
      next && (() => navigation.replace("ReceiptDecision", { id: next.id })),
    finish: () => {
      if (navigation.isFocused()) moveOn();
      dispatch(leaveQueue(id));
    },
  };
};

export default useNextReceipt;
