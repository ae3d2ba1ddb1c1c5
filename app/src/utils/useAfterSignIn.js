import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { useDispatch, useSelector } from "react-redux";
import { withAccount } from "../store/account/prompt";
import { selectUser } from "../store/account/session";

/** Wraps a screen's own action: a guest is asked to sign in, and it is performed on their return. */
const useAfterSignIn = (reason, perform) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const waiting = useRef(null);

  const resume = useEffectEvent(() => {
    if (waiting.current && user) perform(...waiting.current);
    waiting.current = null;
  });
  useEffect(
    () => navigation.addListener("focus", () => resume()),
    [navigation],
  );

  return (...args) => {
    if (user) return perform(...args);
    waiting.current = args;
    dispatch(withAccount({ reason }));
  };
};

export default useAfterSignIn;
