import { PROVIDER_NAMES, signInPaths } from "@morselway/rules/accounts/signIn";
import { API_BASE, APP_SCHEME } from "@morselway/rules/links";
import { makeRedirectUri, useAuthRequest } from "expo-auth-session";
import { maybeCompleteAuthSession } from "expo-web-browser";
import Button from "../../../components/atoms/Button/Button";
import { useServices } from "../../../utils/services";
import { showError } from "../../../utils/toast";
import { useSignIn } from "./api";

// In a browser the popup ends on our own app, and this hands its result to the opener.
maybeCompleteAuthSession();

const NO_WINDOW =
  "The sign-in window didn't open. Allow pop-ups, or sign in by e-mail.";

/** To the app our server is the authorisation server. It deals with Apple or Google in turn. */
const ProviderButton = ({ provider }) => {
  const { serverUrl } = useServices();
  const [signIn, { isLoading }] = useSignIn();
  const path = signInPaths.providerReturn;
  const [request, , visitProvider] = useAuthRequest(
    {
      clientId: APP_SCHEME,
      redirectUri: makeRedirectUri({ native: `${APP_SCHEME}:/${path}`, path }),
    },
    { authorizationEndpoint: `${serverUrl}${API_BASE}/auth/${provider}/start` },
  );

  const finish = async ({ type, params }) => {
    if (type === "success") {
      await signIn({
        grant: params.code,
        codeVerifier: request.codeVerifier,
      }).catch(({ message }) => showError(message));
    } else if (params?.error_description) {
      showError(params.error_description);
    }
  };

  return (
    <Button
      variant="outline"
      tone="ink"
      icon={`logo-${provider}`}
      title={`Continue with ${PROVIDER_NAMES[provider]}`}
      disabled={!request}
      busy={isLoading}
      onPress={() => visitProvider().then(finish, () => showError(NO_WINDOW))}
    />
  );
};

export default ProviderButton;
