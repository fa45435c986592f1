import { mdiPencilOutline, mdiTrashCanOutline } from "@mdi/js";
import { answerInWords } from "@yearbook/common/rules/profileAnswers";
import type { Answers } from "@yearbook/common/schemas/profiles";
import { View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { RowGroup } from "../../components/cards/RowGroup";
import { isShowable, QueryView } from "../../components/feedback/QueryView";
import { Screen } from "../../components/screen/Screen";
import { confirm } from "../../hooks/prompts/confirm";
import { leaveUnasked } from "../../hooks/forms/useLeaveGuard";
import { Photo, PhotoFrame } from "../../components/photos/Photo";
import { ReportButton } from "../../components/reports/ReportButton";
import { Body, Caption } from "../../components/text/Typography";
import {
  useComments,
  useDeleteProfile,
  useProfile,
  useTemplate,
} from "../../hooks/yearbook/useProfiles";
import { useCurrentClass, useMe } from "../../hooks/account/useSession";
import type { ScreenProps } from "../../routes/types";
import { useDateLocale } from "../../translations/dateLocale";
import { useProfilesText } from "../../translations/profiles";
import { Comments } from "./Comments";

function AnswerList({ answers }: { answers: Answers }) {
  const locale = useDateLocale();
  return (
    <QueryView query={useTemplate()}>
      {({ fields }) => (
        <RowGroup>
          {fields
            .filter(({ key }) => answers[key])
            .map((field) => (
              <View key={field.key} className="px-4 py-3">
                <Caption className="font-bold">{field.label}</Caption>
                <Body selectable>{answerInWords(field, answers[field.key] ?? "", locale)}</Body>
              </View>
            ))}
        </RowGroup>
      )}
    </QueryView>
  );
}

export default function ProfileScreen({ route, navigation }: ScreenProps<"Profile">) {
  const t = useProfilesText();
  const { id } = route.params;
  const profile = useProfile(id);
  const comments = useComments(id);
  const deleteProfile = useDeleteProfile();
  const { isOrganiser } = useCurrentClass();
  const isOwn = useMe().id === profile.data?.userId;

  async function remove() {
    const isSure = await confirm({ ...t("delete", { returnObjects: true }), destructive: true });
    if (isSure && (await deleteProfile.run({ params: { id } }))) {
      leaveUnasked(() => navigation.popTo("Profiles"));
    }
  }

  const action = isShowable(profile) && (
    <>
      {profile.data && (
        <ReportButton kind="profile" id={id} by={profile.data.userId} about={profile.data.name} />
      )}
      {isOwn && (
        <IconButton
          icon={mdiPencilOutline}
          label={t("editMine")}
          onPress={() => navigation.navigate("MyProfile")}
        />
      )}
      {(isOwn || isOrganiser) && (
        <IconButton icon={mdiTrashCanOutline} label={t("delete.action")} onPress={remove} />
      )}
    </>
  );

  return (
    <Screen
      title={profile.data?.name}
      action={action}
      onRefresh={() => Promise.all([profile.refetch(), comments.refetch()])}
    >
      <QueryView query={profile}>
        {({ photoIds, answers, name }) => (
          <>
            {photoIds.length > 0 && (
              <View className="-m-1 flex-row flex-wrap justify-center">
                {photoIds.map((photoId, index) => (
                  <View
                    key={photoId}
                    className={`p-1 ${photoIds.length > 1 ? "w-1/2" : "w-2/3 max-w-sm"}`}
                  >
                    <PhotoFrame className="rounded-2xl">
                      <Photo
                        id={photoId}
                        size="preview"
                        fit="contain"
                        label={t("photo", { number: index + 1 })}
                      />
                    </PhotoFrame>
                  </View>
                ))}
              </View>
            )}
            <AnswerList answers={answers} />
            <Comments profileId={id} ownerName={name} isOwn={isOwn} query={comments} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
