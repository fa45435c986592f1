import type { MyProfile, ProfileTemplate } from "@yearbook/common/schemas/profiles";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Notice } from "../../components/feedback/Notice";
import { QueryView } from "../../components/feedback/QueryView";
import { SubmitButton } from "../../components/fields/SubmitButton";
import { Screen } from "../../components/screen/Screen";
import { Caption } from "../../components/text/Typography";
import { useErrorText } from "../../hooks/api/useErrorText";
import { useIsOnline } from "../../hooks/api/useIsOnline";
import { useMyProfile, type OwnProfile } from "../../hooks/yearbook/useMyProfile";
import { useTemplate } from "../../hooks/yearbook/useProfiles";
import { useProfilesText } from "../../translations/profiles";
import { AnswerField } from "./AnswerField";
import { NoTemplate } from "./NoTemplate";
import { PhotoSlots } from "./PhotoSlots";
import { StatusBadge } from "./StatusBadge";
import { useProfileForm } from "./useProfileForm";

interface Props {
  template: ProfileTemplate;
  saved: MyProfile;
  profile: OwnProfile;
}

function ProfileEditor({ template: { fields, photoSlots }, saved, profile }: Props) {
  const t = useProfilesText();
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  const { form, isUnsaved, savesItself, wasDeleted, noteChange, submit, discardRefused } =
    useProfileForm(fields, profile);
  const { isHandedIn, isWaiting, refusal } = profile;
  const flawed = fields.find(({ key }) => form.formState.errors[key]);

  function savingState() {
    if (refusal || !savesItself) return "unsaved";
    if (isUnsaved) return "saving";
    if (isWaiting) return isOnline ? "saving" : "waiting";
    return isHandedIn ? "visible" : saved.id ? "saved" : "untouched";
  }

  const footer = (
    <>
      {wasDeleted && !isHandedIn && <Notice mood="warn" text={t("wasDeleted")} />}
      {refusal && (
        <Notice mood="warn" title={t("notSent")} text={errorText(refusal)}>
          <Button compact variant="outlined" label={t("discardUnsent")} onPress={discardRefused} />
        </Notice>
      )}
      {flawed && (
        <Caption tone="warn" className="font-bold">
          {t("check", { label: flawed.label })}
        </Caption>
      )}
      <View className="flex-row items-center gap-3">
        <StatusBadge status={saved.status} />
        <Caption aria-live="polite" className="flex-1">
          {t(`saving.${savingState()}`)}
        </Caption>
      </View>
      {(!isHandedIn || isUnsaved || refusal) && (
        <SubmitButton
          form={form}
          label={t(isHandedIn ? "saveChanges" : "submit")}
          onPress={submit}
        />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <PhotoSlots
        slots={photoSlots}
        photoIds={saved.photoIds}
        dataUpdatedAt={profile.query.dataUpdatedAt}
      />
      {fields.map((field) => (
        <AnswerField key={field.key} {...{ field, form, noteChange }} />
      ))}
    </Screen>
  );
}

export default function MyProfileScreen() {
  const templateQuery = useTemplate();
  const profile = useMyProfile();
  return (
    <QueryView query={templateQuery}>
      {(template) =>
        template.fields.length === 0 ? (
          <NoTemplate />
        ) : (
          <QueryView query={profile.query}>
            {(saved) => <ProfileEditor {...{ template, saved, profile }} />}
          </QueryView>
        )
      }
    </QueryView>
  );
}
