import { File } from "expo-file-system";
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { Platform } from "react-native";
import type { PickedFile } from "../files/pickFiles";

/** Opens the photo library. Empty if it is cancelled. */
export async function pickPhotos(limit: number): Promise<PickedFile[] | "denied"> {
  const isIos = Platform.OS === "ios";
  // Android's photo picker needs no permission.
  if (isIos && !(await requestMediaLibraryPermissionsAsync()).granted) return "denied";
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    // HEIC arrives as JPEG: on iOS by this mode, on Android by any quality below 1.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    quality: isIos ? 1 : 0.95,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType }) => {
    const copy = new File(uri);
    return { uri, mimeType, name: fileName ?? copy.name, size: copy.size };
  });
}
