import type { StackScreens } from "../stackScreen";

export type AccountParams = {
  CreateClass: undefined;
  JoinClass: { code?: string } | undefined;
  Classes: undefined;
  EditClass: undefined;
  Invitation: undefined;
  Members: undefined;
  Settings: undefined;
  ChangeAddress: undefined;
  DeleteAccount: undefined;
};

export const accountScreens: StackScreens<AccountParams> = {
  CreateClass: {
    path: "/app/classes/new",
    title: { en: "Create a class", de: "Jahrgang anlegen" },
    access: "user",
    load: () => import("../../screens/account/CreateClassScreen"),
  },
  JoinClass: {
    path: "/app/classes/join",
    title: { en: "Join a class", de: "Jahrgang beitreten" },
    access: "user",
    load: () => import("../../screens/account/JoinClassScreen"),
  },
  Classes: {
    path: "/app/classes",
    title: { en: "Your classes", de: "Deine Jahrgänge" },
    access: "user",
    load: () => import("../../screens/account/ClassesScreen"),
  },
  EditClass: {
    path: "/app/class",
    title: { en: "Class details", de: "Angaben zum Jahrgang" },
    access: "organiser",
    load: () => import("../../screens/account/EditClassScreen"),
  },
  Invitation: {
    path: "/app/invitation",
    title: { en: "Invite classmates", de: "Leute einladen" },
    access: "member",
    load: () => import("../../screens/account/InvitationScreen"),
  },
  Members: {
    path: "/app/members",
    title: { en: "Members", de: "Mitglieder" },
    access: "member",
    load: () => import("../../screens/account/MembersScreen"),
  },
  Settings: {
    path: "/app/settings",
    title: { en: "Settings", de: "Einstellungen" },
    access: "user",
    load: () => import("../../screens/account/SettingsScreen"),
  },
  ChangeAddress: {
    path: "/app/settings/address",
    title: { en: "Change address", de: "Adresse ändern" },
    access: "user",
    load: () => import("../../screens/account/ChangeAddressScreen"),
  },
  DeleteAccount: {
    path: "/app/settings/delete-account",
    title: { en: "Delete account", de: "Konto löschen" },
    access: "user",
    load: () => import("../../screens/account/DeleteAccountScreen"),
  },
};
