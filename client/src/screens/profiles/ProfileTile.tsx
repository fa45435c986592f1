import { useNavigation } from "@react-navigation/native";
import type { ProfileCard } from "@yearbook/common/schemas/profiles";
import { memo } from "react";
import { Avatar } from "../../components/icons/Avatar";
import { Photo } from "../../components/photos/Photo";
import { PhotoCard } from "../../components/photos/PhotoCard";
import { useProfilesText } from "../../translations/profiles";

export const ProfileTile = memo(function ProfileTile({ profile }: { profile: ProfileCard }) {
  const { id, name, photoId, commentCount } = profile;
  const t = useProfilesText();
  const navigation = useNavigation();
  return (
    <PhotoCard
      title={name}
      detail={t("comments.count", { count: commentCount })}
      placeholder={<Avatar name={name} size={72} />}
      onPress={() => navigation.navigate("Profile", { id })}
    >
      {photoId && <Photo id={photoId} />}
    </PhotoCard>
  );
});
