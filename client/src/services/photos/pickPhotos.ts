import { File } from "expo-file-system";
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { Platform } from "react-native";
import type { PickedFile } from "../files/pickFiles";

async function openPicker(limit: number): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    // HEIC arrives as JPEG: on iOS by this mode, on Android by any quality below 1.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    quality: Platform.OS === "ios" ? 1 : 0.95,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType }) => {
    const copy = new File(uri);
    return { uri, mimeType, name: fileName ?? copy.name, size: copy.size };
  });
}

/**
 * Opens the system's photo picker, which hands over what is picked and needs no permission. Empty
 * if it is cancelled, and "denied" if it fails on a phone that bars this app from its photos.
 */
export async function pickPhotos(limit: number): Promise<PickedFile[] | "denied"> {
  try {
    return await openPicker(limit);
  } catch (error) {
    const { status } = await getMediaLibraryPermissionsAsync();
    if (status === PermissionStatus.DENIED) return "denied";
    throw error;
  }
}
