export { saveBytes as shareFile } from "./saveFile";

/** Whether `shareFile` opens a share sheet. Otherwise it saves the file. */
export const CAN_SHARE_PICTURES: boolean = true;
