import { mdiAccountEditOutline, mdiAccountGroupOutline, mdiFormatListChecks } from "@mdi/js";
import { Row } from "../../components/cards/Row";
import { RowGroup } from "../../components/cards/RowGroup";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ListScreen } from "../../components/screen/ListScreen";
import { useColumns } from "../../hooks/screen/useColumns";
import { Heading } from "../../components/text/Typography";
import { useMyProfile } from "../../hooks/yearbook/useMyProfile";
import { useProfiles, useTemplate } from "../../hooks/yearbook/useProfiles";
import { useCurrentClass } from "../../hooks/account/useSession";
import type { ScreenProps } from "../../routes/types";
import { useProfilesText } from "../../translations/profiles";
import { NoTemplate } from "./NoTemplate";
import { ProfileTile } from "./ProfileTile";

export default function ProfilesScreen({ navigation }: ScreenProps<"Profiles">) {
  const t = useProfilesText();
  const profiles = useProfiles();
  const fields = useTemplate().data?.fields;
  const own = useMyProfile().query.data;
  const { isOrganiser } = useCurrentClass();
  const { items = [], memberCount = 0 } = profiles.data ?? {};
  const columns = useColumns();
  const openOwn = () => navigation.navigate("MyProfile");
  const lacksTemplate = fields?.length === 0 && items.length === 0;

  const header = fields && !lacksTemplate && (
    <>
      <RowGroup>
        <Row
          icon={mdiAccountEditOutline}
          label={t("mine")}
          detail={own && t(own.status)}
          onPress={openOwn}
        />
        {isOrganiser && (
          <Row
            icon={mdiFormatListChecks}
            label={t("template.title")}
            detail={t("template.questions", { count: fields.length })}
            onPress={() => navigation.navigate("ProfileTemplate")}
          />
        )}
      </RowGroup>
      {items.length > 0 && (
        <Heading className="pl-1">{t("done", { done: items.length, total: memberCount })}</Heading>
      )}
    </>
  );

  return (
    <ListScreen
      query={profiles}
      items={items}
      keyOf={({ id }) => id}
      columns={columns}
      header={header}
      renderItem={(profile) => <ProfileTile profile={profile} />}
      empty={
        lacksTemplate ? (
          <NoTemplate />
        ) : (
          <EmptyState
            icon={mdiAccountGroupOutline}
            title={t("empty")}
            action={{ label: t("fillIn"), onPress: openOwn }}
          />
        )
      }
    />
  );
}
