import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "../feedback/EmptyState";
import { LoadFailure, type Loadable } from "../feedback/QueryView";
import { Spinner } from "../feedback/Spinner";
import { Screen } from "./Screen";
import { useKitText } from "../../translations/kit";

interface Props {
  query: Loadable & { isFetching: boolean };
  icon: string;
  title: string;
}

/** A record is not in its list. Only a fresh list proves that it is gone. */
export function Missing({ query, icon, title }: Props) {
  const t = useKitText();
  const navigation = useNavigation();
  const back = { label: t("back"), onPress: () => navigation.goBack() };
  let content = <EmptyState icon={icon} title={title} action={back} />;
  if (query.isFetching) content = <Spinner />;
  else if (query.error)
    content = <LoadFailure error={query.error} onRetry={() => query.refetch()} />;
  return <Screen>{content}</Screen>;
}
