import { useDispatch } from "react-redux";
import { MAIL_TIMEOUT_MS } from "../../../store/account/profile";
import { awaitCodeAt } from "../../../store/account/prompt";
import { beginSession } from "../../../store/account/signIn";
import { addEndpoints } from "../../../store/api";

const { useAskCodeMutation, useRedeemProofMutation } = addEndpoints(
  [],
  (build) => ({
    askCode: build.mutation({
      query: (email) => ({
        method: "POST",
        url: "/auth/magic-link",
        data: { email },
        timeout: MAIL_TIMEOUT_MS,
      }),
    }),
    redeemProof: build.mutation({
      query: (data) => ({ method: "POST", url: "/auth/token", data }),
    }),
  }),
);

export const useMailCode = () => {
  const dispatch = useDispatch();
  const [askCode] = useAskCodeMutation();
  return async (email) => {
    await askCode(email).unwrap();
    dispatch(awaitCodeAt(email));
  };
};

/** Like a mutation's hook: `[signIn(proof), state]`. */
export const useSignIn = () => {
  const dispatch = useDispatch();
  const [redeemProof, state] = useRedeemProofMutation();
  const signIn = async (proof) =>
    dispatch(beginSession(await redeemProof(proof).unwrap()));
  return [signIn, state];
};
