import vault from "../../src/device/vault";
import { grantSession } from "./endpoints/accounts";
import { storeOnDevice } from "./storeOnDevice";

/** Leaves a session on the device, for the app to find when it starts. Gives the user. */
export const signIn = async (api, fields) => {
  const { token, user } = grantSession(api.data, {
    email: "ana@example.com",
    displayName: "Ana Lima",
    ...fields,
  });
  await vault.write({ userId: user.id, token });
  await storeOnDevice({ account: { user } });
  return user;
};
