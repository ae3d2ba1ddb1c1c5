import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import Screen from "../../../components/molecules/Screen/Screen";
import { selectPrompt } from "../../../store/account/prompt";
import { selectUser } from "../../../store/account/session";
import CodeStep from "./CodeStep";
import EmailStep from "./EmailStep";
import LinkStep from "./LinkStep";
import NameStep from "./NameStep";

/** A mailed link opens it with the params `email` and `link`. */
const SignIn = ({ navigation, route: { params } }) => {
  const user = useSelector(selectUser);
  const { intent, mailedTo } = useSelector(selectPrompt);
  const [typedEmail, setTypedEmail] = useState(mailedTo);

  const hasLink =
    Boolean(params?.link && params.email) && params.email !== user?.email;
  const isDone = Boolean(user?.displayName) && !hasLink;
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  const step = () => {
    if (isDone) return null;
    if (hasLink)
      return (
        <LinkStep
          email={params.email}
          link={params.link}
          user={user}
          onDismiss={() => navigation.replaceParams({})}
        />
      );
    if (user) return <NameStep onSkip={() => navigation.goBack()} />;
    if (mailedTo) return <CodeStep email={mailedTo} />;
    return (
      <EmailStep
        reason={intent?.reason}
        typedEmail={typedEmail}
        onType={setTypedEmail}
      />
    );
  };
  return <Screen title="Sign in">{step()}</Screen>;
};

export default SignIn;
